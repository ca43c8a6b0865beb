import {fixStateAtom} from '@/atoms/gnss';
import {livePositionAtom} from '@/atoms/livePosition';
import {createProject} from '@/database/projects';
import {saveAntenna} from '@/database/receivers';
import {importProjectGeoid} from '@/geodesy/geoid/projectGeoid';
import {DEFAULT_ANTENNA} from '@/models/receiver';

import {createGtx} from '../../dev/testing/createGtx';
import {startGnss, startPhone, startRover} from '../../dev/testing/startGnss';

describe('the phone’s receiver', () => {
  it('does not run before a map is opened', async () => {
    const {gnss, sendEpoch} = await startGnss();
    gnss.subscribe(() => {});
    await gnss.refresh();
    expect(sendEpoch()).toBeNull();
  });

  it('stops when the map is hidden', async () => {
    const {gnss, sendEpoch} = await startPhone();
    await gnss.setMapVisible(false);
    expect(sendEpoch()).toBeNull();
  });

  it('keeps delivering to a subscriber while the map is hidden', async () => {
    const {gnss, sendEpoch} = await startPhone();
    const listener = jest.fn();
    gnss.subscribe(listener);
    await gnss.setMapVisible(false);
    sendEpoch();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each(['android', 'ios'] as const)(
    'gives the height above sea level on %s',
    async platform => {
      const {simulator, sendEpoch} = await startPhone();
      simulator.gnss.state.update({platform});
      expect(sendEpoch()?.position[2]).toBeCloseTo(400, 6);
    },
  );

  it('reports a missing permission', async () => {
    const {simulator, store, openMap} = await startGnss();
    const {permissions} = simulator.phone.get();
    simulator.phone.update({
      permissions: {...permissions, location: 'blocked'},
    });
    await openMap();
    expect(store.get(fixStateAtom)).toBe('locationDenied');
  });

  it('resumes when location is turned on again', async () => {
    const {simulator, clock, sendEpoch} = await startPhone();
    simulator.gnss.state.update({isLocationOn: false});
    sendEpoch();
    simulator.gnss.state.update({isLocationOn: true});
    clock.advance(5000);
    expect(sendEpoch()?.observation.quality).toBe('single');
  });
});

describe('after 5 s of silence', () => {
  it('the state is no data and the marker is stale', async () => {
    const {store, clock, sendEpoch} = await startRover();
    sendEpoch();
    clock.advance(5000);
    expect(store.get(fixStateAtom)).toBe('noData');
    expect(store.get(livePositionAtom)?.isStale).toBe(true);
  });

  it('the position cannot be recorded, even if timers were paused', async () => {
    const {gnss, clock, sendEpoch} = await startRover();
    sendEpoch();
    clock.advanceWithoutTimers(5000);
    expect(gnss.getCurrentPosition()).toBeNull();
  });
});

describe('an external receiver', () => {
  it('subtracts the pole height and phase-centre offset, and stores both', async () => {
    const antenna = {poleHeightM: 1.875, phaseCenterOffsetM: 0.125};
    const {sendEpoch} = await startRover(antenna);
    expect(sendEpoch()).toMatchObject({
      position: [14.5, 50.5, expect.closeTo(400, 6)],
      observation: {...antenna, quality: 'fixed', receiverName: 'Rover'},
    });
  });

  it('stores the pole height but subtracts nothing when it reports the pole tip', async () => {
    const {sendEpoch} = await startRover({
      poleHeightM: 2,
      reportsPoleTip: true,
    });
    expect(sendEpoch()).toMatchObject({
      position: [14.5, 50.5, expect.closeTo(402, 6)],
      observation: {poleHeightM: 2},
    });
  });

  it('applies a new pole height before the next epoch', async () => {
    const {database, gnss, receiver, sendEpoch} = await startRover();
    sendEpoch();
    await database.write(transaction =>
      saveAntenna(transaction, receiver.id, {
        ...DEFAULT_ANTENNA,
        poleHeightM: 3,
      }),
    );
    await gnss.refresh();
    expect(gnss.getCurrentPosition()?.position[2]).toBeCloseTo(399, 6);
  });

  it('withdraws the position as soon as the fix is lost', async () => {
    const {simulator, sendEpoch} = await startRover();
    sendEpoch();
    simulator.gnss.state.update({quality: 'none'});
    expect(sendEpoch()).toBeNull();
  });

  it('keeps the background service running', async () => {
    const {simulator} = await startRover();
    expect(simulator.phone.get().isBackgroundRunning).toBe(true);
  });

  it('reconnects by itself', async () => {
    const {simulator, clock, sendEpoch, waitForReceiver} = await startRover();
    simulator.gnss.state.update({isReceiverInRange: false});
    simulator.gnss.state.update({isReceiverInRange: true});
    clock.advance(2000);
    await waitForReceiver();
    expect(sendEpoch()?.observation.quality).toBe('fixed');
  });

  it('is not replaced by the phone while its link is down', async () => {
    const {simulator, gnss, clock, sendEpoch} = await startRover();
    simulator.gnss.state.update({isReceiverInRange: false});
    clock.advance(60_000);
    await gnss.refresh();
    expect(sendEpoch()).toBeNull();
  });
});

describe('an imported geoid', () => {
  async function importGeoid(bytes: Uint8Array) {
    const app = await startRover();
    const {files} = app.services;
    const path = `${files.documentsDirectory}/grid.gtx`;
    await files.writeFile(path, bytes);
    await importProjectGeoid(app, app.projectId, {name: 'grid.gtx', path});
    await app.gnss.refresh();
    return app;
  }

  it('is applied once to the ellipsoidal height', async () => {
    const {sendEpoch} = await importGeoid(
      createGtx([
        [50, 50],
        [50, 50],
      ]),
    );
    const {position, observation} = sendEpoch()!;
    expect(observation.ellipsoidalHeightM! - position[2]).toBeCloseTo(50, 6);
  });

  it('stays with its project’s subscriber when another project is opened', async () => {
    const {database, gnss, projectId, sendEpoch} = await importGeoid(
      createGtx([
        [50, 50],
        [50, 50],
      ]),
    );
    const listener = jest.fn();
    gnss.subscribe(listener, projectId);
    const otherProject = await database.write(transaction =>
      createProject(transaction, 'Plot B'),
    );
    await gnss.setActiveProject(otherProject.id);
    expect(sendEpoch()?.position[2]).toBeCloseTo(400, 6);
    expect(listener.mock.lastCall[0].observation.geoidSeparationM).toBe(50);
  });

  it('is refused when the file is not GTX', async () => {
    await expect(importGeoid(Buffer.alloc(100, 'text'))).rejects.toThrow(
      'geoid.invalid',
    );
  });
});
