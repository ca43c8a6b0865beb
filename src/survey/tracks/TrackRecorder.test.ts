import {toastAtom} from '@/atoms/toast';
import {trackRecordingAtom} from '@/atoms/track';
import {selectFeatures} from '@/database/features/readFeatures';
import {createProject, projectTable} from '@/database/projects';
import type {MeasuredPosition} from '@/models/observation';
import {BackgroundWork} from '@/runtime/BackgroundWork';

import {createMeasuredPosition} from '../../../dev/testing/createMeasuredPosition';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {TrackRecorder} from './TrackRecorder';

async function startRecording() {
  const context = await createTestContext();
  const {database, services} = context;
  const project = await database.write(transaction =>
    createProject(transaction, 'Plot A'),
  );
  let listener = (_epoch: MeasuredPosition) => {};
  const gnss = {
    setActiveProject: async () => {},
    subscribe(nextListener: typeof listener) {
      listener = nextListener;
      return () => {};
    },
  };
  const startRecorder = async () => {
    const backgroundWork = new BackgroundWork(services.background);
    const newRecorder = new TrackRecorder(context, gnss, backgroundWork);
    await newRecorder.start();
    return newRecorder;
  };
  const recorder = await startRecorder();
  await recorder.startTrack(project.id, {type: 'time', seconds: 1});
  return {
    ...context,
    project,
    recorder,
    startRecorder,
    walk: (...longitudes: number[]) =>
      longitudes.forEach(lon =>
        listener(createMeasuredPosition([lon, 0], {timestamp: lon * 1000})),
      ),
    readTrack: async () => (await selectFeatures(database, '', []))[0],
  };
}

const TWO_SEGMENTS = {
  type: 'MultiLineString',
  coordinates: [
    [
      [1, 0],
      [2, 0],
    ],
    [
      [4, 0],
      [5, 0],
    ],
  ],
};

it('saves the time, quality and HDOP of each point', async () => {
  const {recorder, walk, readTrack} = await startRecording();
  walk(1, 2);
  await recorder.finishTrack('Access road');
  expect(await readTrack()).toMatchObject({
    name: 'Access road',
    vertexTimes: [1000, 2000],
    observations: {1: {quality: 'fixed', hdop: 0.6}},
  });
});

it('starts a new segment after a pause', async () => {
  const {recorder, walk, readTrack} = await startRecording();
  walk(1, 2);
  await recorder.setPaused(true);
  walk(3);
  await recorder.setPaused(false);
  walk(4, 5);
  await recorder.finishTrack('Access road');
  expect((await readTrack()).geometry).toEqual(TWO_SEGMENTS);
});

it('keeps a segment of one point', async () => {
  const {recorder, walk, readTrack} = await startRecording();
  walk(1, 2);
  await recorder.setPaused(true);
  await recorder.setPaused(false);
  walk(4);
  await recorder.finishTrack('Access road');
  expect((await readTrack()).vertexTimes).toEqual([1000, 2000, 4000, 4000]);
});

it('continues in a new segment after a restart', async () => {
  const {recorder, startRecorder, walk, readTrack} = await startRecording();
  walk(1, 2);
  await recorder.stop();
  const restarted = await startRecorder();
  walk(4, 5);
  await restarted.finishTrack('Access road');
  expect((await readTrack()).geometry).toEqual(TWO_SEGMENTS);
});

it('keeps the points that arrive while the storage is full', async () => {
  const {recorder, storage, walk, readTrack} = await startRecording();
  storage.isDiskFull = true;
  walk(1, 2);
  await expect(recorder.finishTrack('Access road')).rejects.toThrow(/full/i);
  storage.isDiskFull = false;
  await recorder.finishTrack('Access road');
  expect((await readTrack()).vertexTimes).toEqual([1000, 2000]);
});

it('runs the background service only while recording', async () => {
  const {recorder, simulator} = await startRecording();
  expect(simulator.phone.get().isBackgroundRunning).toBe(true);
  await recorder.setPaused(true);
  expect(simulator.phone.get().isBackgroundRunning).toBe(false);
});

it('ends the recording when its project is deleted', async () => {
  const {database, store, project} = await startRecording();
  const hasChanged = new Promise<void>(resolve =>
    store.sub(trackRecordingAtom, resolve),
  );
  await database.write(transaction =>
    projectTable.delete(transaction, project.id),
  );
  await hasChanged;
  expect(store.get(trackRecordingAtom)).toBeNull();
});

it('reports no error for a point that arrives while its project is deleted', async () => {
  const {database, store, project, recorder, walk} = await startRecording();
  const deletion = database.write(transaction =>
    projectTable.delete(transaction, project.id),
  );
  walk(1);
  await deletion;
  await recorder.stop();
  expect(store.get(toastAtom)).toBeNull();
});
