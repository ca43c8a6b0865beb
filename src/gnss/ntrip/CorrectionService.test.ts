import {ntripStatusAtom} from '@/atoms/gnss';
import {ACTIVE_NTRIP_PROFILE_ID} from '@/database/ntripProfiles';
import {writeSetting} from '@/database/settings';

import {
  CASTER_LOGIN,
  CORRECTION_BYTES,
  startMockCaster,
} from '../../../dev/server/gnss/mockCaster';
import {addCleanup} from '../../../dev/testing/cleanup';
import {startRover} from '../../../dev/testing/startGnss';
import {createProfileFields} from '../../../dev/testing/startNtripClient';
import {waitUntil} from '../../../dev/testing/waitUntil';
import {readNtripPassword, saveNtripProfile} from './storeProfile';

async function startCorrectedRover() {
  const app = await startRover();
  const caster = await startMockCaster();
  addCleanup(caster.close);
  const profile = await saveNtripProfile(
    app,
    createProfileFields({port: caster.port, referenceFrame: 'ETRS89'}),
  );
  await waitUntil(
    () =>
      app.simulator.gnss.state.get().correctionByteCount >=
      CORRECTION_BYTES.length,
  );
  return {...app, caster, profile};
}

describe('corrections', () => {
  it('are named in each observation, with the caster’s frame', async () => {
    const {sendEpoch} = await startCorrectedRover();
    expect(sendEpoch()?.observation).toMatchObject({
      correctionSource: 'VRS_MSM',
      referenceFrame: 'ETRS89',
    });
  });

  it('leave a single fix in WGS84', async () => {
    const {simulator, sendEpoch} = await startCorrectedRover();
    simulator.gnss.state.update({quality: 'single'});
    expect(sendEpoch()?.observation.referenceFrame).toBeNull();
  });

  it('keep their frame while the receiver holds its fix after the stream ends', async () => {
    const {database, gnss, store, sendEpoch} = await startCorrectedRover();
    await database.write(transaction =>
      writeSetting(transaction, ACTIVE_NTRIP_PROFILE_ID, null),
    );
    await gnss.refresh();
    expect(store.get(ntripStatusAtom)).toBeNull();
    expect(sendEpoch()?.observation.referenceFrame).toBe('ETRS89');
  });

  it('keep the password in the keychain and out of the database', async () => {
    const {database, services, profile} = await startCorrectedRover();
    const rows = await database.execute('SELECT * FROM ntripProfiles');
    expect(JSON.stringify(rows)).not.toContain(CASTER_LOGIN.password);
    expect(await readNtripPassword(services.secrets, profile.id)).toBe(
      CASTER_LOGIN.password,
    );
  });
});
