import type {RequestListener} from 'node:http';

import {readSetting} from '@/database/settings';

import {handleWeatherRequest} from '../../dev/server/weather/handleWeatherRequest';
import {createHttpStandIn} from '../../dev/standIns/http';
import {createSimulator} from '../../dev/standIns/Simulator';
import {createTestStorage} from '../../dev/testing/createTestStorage';
import {startTestServer} from '../../dev/testing/startTestServer';
import {createOpenMeteoSource} from './createOpenMeteoSource';
import {refreshForecast, STORED_FORECAST_SETTING} from './storedForecast';

async function startSource(
  handleRequest: RequestListener,
  {query = '', timeoutMs = 10_000} = {},
) {
  const queries: URLSearchParams[] = [];
  const {url} = await startTestServer((request, response) => {
    queries.push(new URLSearchParams(request.url?.split('?')[1]));
    handleRequest(request, response);
  });
  const source = createOpenMeteoSource(
    createHttpStandIn(createSimulator()),
    `${url}/v1/forecast${query}`,
    timeoutMs,
  );
  return {source, queries};
}

const refuseRequest: RequestListener = (_, response) =>
  response.writeHead(503).end();

it('returns 24 hours', async () => {
  const {source} = await startSource(handleWeatherRequest);
  expect((await source.getForecast(50, 15)).hourly).toHaveLength(24);
});

it('sends coordinates rounded to two decimals', async () => {
  const {source, queries} = await startSource(handleWeatherRequest);
  await source.getForecast(50.588698, -14.754999);
  expect(Object.fromEntries(queries[0])).toMatchObject({
    latitude: '50.59',
    longitude: '-14.75',
  });
});

it("keeps the user's own parameters", async () => {
  const {source, queries} = await startSource(handleWeatherRequest, {
    query: '?apikey=a%26b#top',
  });
  await source.getForecast(50, 15);
  expect(queries[0].get('apikey')).toBe('a&b');
});

it('replaces coordinates in a pasted URL', async () => {
  const {source, queries} = await startSource(handleWeatherRequest, {
    query: '?latitude=1&longitude=2',
  });
  await source.getForecast(50, 15);
  expect(queries[0].getAll('latitude')).toEqual(['50.00']);
});

it('reports a refusal with its status', async () => {
  const {source} = await startSource(refuseRequest);
  await expect(source.getForecast(50, 15)).rejects.toMatchObject({
    messageKey: 'weather:errors.refused',
    parameters: {status: 503},
  });
});

it('reports a server that does not answer as a timeout', async () => {
  const {source} = await startSource(() => {}, {timeoutMs: 50});
  await expect(source.getForecast(50, 15)).rejects.toThrow('errors.timeout');
});

it('reports a web page as an invalid forecast', async () => {
  const {source} = await startSource((_, response) => response.end('<html>'));
  await expect(source.getForecast(50, 15)).rejects.toThrow('errors.invalid');
});

it('keeps the stored forecast when a refresh fails', async () => {
  const {database} = await createTestStorage();
  const working = await startSource(handleWeatherRequest);
  const failing = await startSource(refuseRequest);
  await refreshForecast(database, working.source, {lat: 50, lon: 15});
  await expect(
    refreshForecast(database, failing.source, {lat: 10, lon: 10}),
  ).rejects.toThrow();
  expect(await readSetting(database, STORED_FORECAST_SETTING)).toMatchObject({
    lat: 50,
  });
});
