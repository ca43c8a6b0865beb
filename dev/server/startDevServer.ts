import {join} from 'node:path';

import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';

import {startGnssServers} from './gnss/startGnssServers';
import {handleMapRequest} from './maps/handleMapRequest';
import {createStorageServer} from './storageServer';
import {handleWeatherRequest} from './weather/handleWeatherRequest';

const HOST = '127.0.0.1';

async function startDevServer(): Promise<void> {
  const port =
    process.env.PORT ?? (await WebpackDevServer.getFreePort('auto', HOST));
  const storageServer = createStorageServer(
    process.env.PREVIEW_DATA_DIRECTORY ??
      join(__dirname, '../../.preview-data'),
  );
  const gnssServers = await startGnssServers();
  const compiler = webpack(require('../webpack.config'));
  const server = new WebpackDevServer(
    {
      host: HOST,
      port,
      hot: false,
      liveReload: !process.env.CI,
      static: false,
      compress: false,
      devMiddleware: {cacheImmutable: true},
      client: {
        overlay: {errors: true, warnings: false, runtimeErrors: false},
        logging: 'warn',
      },
      setupMiddlewares: middlewares => [
        ...middlewares,
        {path: '/files', middleware: storageServer.handleFileRequest},
        {path: '/maps', middleware: handleMapRequest},
        {path: '/weather', middleware: handleWeatherRequest},
        {path: '/gnss', middleware: gnssServers.handleRequest},
      ],
    },
    compiler!,
  );
  await server.start();
  server.server?.on('upgrade', (request, socket, head) => {
    // Any web page can open a WebSocket to loopback; only the preview itself may.
    const {origin, host} = request.headers;
    const isPreviewOrigin = [HOST, 'localhost'].some(
      name => host === `${name}:${port}` && origin === `http://${host}`,
    );
    const {pathname} = new URL(request.url ?? '/', `http://${HOST}`);
    if (pathname !== '/storage' && pathname !== '/tcp') {
      return;
    }
    if (!isPreviewOrigin) {
      socket.destroy();
    } else if (pathname === '/storage') {
      storageServer.handleUpgrade(request, socket, head);
    } else {
      gnssServers.handleUpgrade(request, socket, head);
    }
  });
  console.log('Compiling the preview; the first time takes about a minute.');
  await new Promise(resolve => server.middleware?.waitUntilValid(resolve));
  console.log(`Backsight preview: http://${HOST}:${port}`);
}

startDevServer().catch(error => {
  console.error(error);
  process.exit(1);
});
