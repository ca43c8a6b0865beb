import {useSyncExternalStore} from 'react';

import type {PermissionName} from '@/services/PermissionService';

import type {Simulator} from '../../standIns/Simulator';
import {restartWithSeed} from '../seedDatabase';
import {Checkbox} from './Checkbox';
import {GnssControls} from './GnssControls';
import {SurveyControls} from './SurveyControls';

export function DeveloperPanel({simulator}: {simulator: Simulator}) {
  const {phone} = simulator;
  const {isOffline, isDiskFull, permissions} = useSyncExternalStore(
    phone.subscribe,
    phone.get,
  );
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={() => restartWithSeed('sampleProject')}>
          Load sample project
        </button>
        <button
          onClick={() => window.frameElement?.classList.toggle('landscape')}>
          Rotate
        </button>
        <Checkbox
          label="Offline"
          isChecked={isOffline}
          onChange={value => phone.update({isOffline: value})}
        />
        <Checkbox
          label="Disk full"
          isChecked={isDiskFull}
          onChange={value => phone.update({isDiskFull: value})}
        />
        {(Object.keys(permissions) as PermissionName[]).map(name => (
          <Checkbox
            key={name}
            label={`Allow ${name}`}
            isChecked={permissions[name] === 'granted'}
            onChange={isGranted =>
              phone.update({
                permissions: {
                  ...permissions,
                  [name]: isGranted ? 'granted' : 'blocked',
                },
              })
            }
          />
        ))}
      </fieldset>
      <GnssControls simulator={simulator} />
      <SurveyControls simulator={simulator} />
    </>
  );
}
