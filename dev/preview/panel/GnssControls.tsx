import {useEffect, useState, useSyncExternalStore} from 'react';

import type {FixQuality} from '@/models/fix';
import {FIX_QUALITIES} from '@/models/fix';

import type {GnssServerInfo} from '../../server/gnss/startGnssServers';
import {DEFAULT_POSITION} from '../../standIns/gnss/createGnssSimulator';
import {replayLog} from '../../standIns/gnss/replayLog';
import type {Simulator} from '../../standIns/Simulator';
import {Checkbox} from './Checkbox';

const BEARINGS_DEG = {N: 0, E: 90, S: 180, W: 270};
const STEPS_M = [0.05, 1, 10, 50];
const RATES_HZ = [0, 1, 5, 20];
const SQUARE_SIDE_M = 40;

const CHECKBOXES = [
  {key: 'hasNoise', label: 'Position noise'},
  {key: 'isLocationOn', label: 'Location on'},
  {key: 'isBluetoothOn', label: 'Bluetooth on'},
  {key: 'isReceiverInRange', label: 'Receiver in range (off drops the link)'},
] as const;

function useServerInfo(): GnssServerInfo | undefined {
  const [info, setInfo] = useState<GnssServerInfo>();
  useEffect(() => {
    const fetchInfo = async () => setInfo(await (await fetch('/gnss')).json());
    const timer = setInterval(fetchInfo, 2000);
    return () => clearInterval(timer);
  }, []);
  return info;
}

export function GnssControls({simulator: {gnss}}: {simulator: Simulator}) {
  const state = useSyncExternalStore(gnss.state.subscribe, gnss.state.get);
  const info = useServerInfo();
  const [stepM, setStepM] = useState(10);
  const {update} = gnss.state;
  const {lon, lat, heightM} = state.position;
  const isWalking = state.path.length > 0;
  const placeAt = (text: string) => {
    const values = text.split(',').map(parseFloat);
    if (values.length === 3 && values.every(Number.isFinite)) {
      gnss.setPosition({lat: values[0], lon: values[1], heightM: values[2]});
    }
  };
  const positionText = `${lat.toFixed(7)}, ${lon.toFixed(7)}, ${heightM}`;
  return (
    <fieldset>
      <legend>GNSS</legend>
      <label>
        Latitude, longitude, ground height (Enter)
        <input
          key={positionText}
          defaultValue={positionText}
          style={{width: '95%'}}
          onKeyDown={({key, currentTarget}) =>
            key === 'Enter' && placeAt(currentTarget.value)
          }
        />
      </label>
      <select
        aria-label="Step"
        value={stepM}
        onChange={({target}) => setStepM(Number(target.value))}>
        {STEPS_M.map(value => (
          <option key={value} value={value}>
            {value} m
          </option>
        ))}
      </select>
      {Object.entries(BEARINGS_DEG).map(([name, bearingDeg]) => (
        <button key={name} onClick={() => gnss.move(bearingDeg, stepM)}>
          {name}
        </button>
      ))}
      <button
        onClick={() =>
          isWalking ? update({path: []}) : gnss.walkSquare(SQUARE_SIDE_M)
        }>
        {isWalking ? 'Stop walking' : 'Walk a square'}
      </button>
      <button onClick={() => gnss.setPosition(DEFAULT_POSITION)}>Reset</button>
      <label>
        Quality{' '}
        <select
          value={state.quality}
          onChange={({target}) =>
            update({quality: target.value as FixQuality})
          }>
          {FIX_QUALITIES.map(quality => (
            <option key={quality}>{quality}</option>
          ))}
        </select>{' '}
        at{' '}
        <select
          aria-label="Rate"
          value={state.rateHz}
          onChange={({target}) => update({rateHz: Number(target.value)})}>
          {RATES_HZ.map(value => (
            <option key={value} value={value}>
              {value} Hz
            </option>
          ))}
        </select>
      </label>
      {CHECKBOXES.map(({key, label}) => (
        <Checkbox
          key={key}
          label={label}
          isChecked={state[key]}
          onChange={isChecked => update({[key]: isChecked})}
        />
      ))}
      <Checkbox
        label="iPhone (no satellites, no SPP)"
        isChecked={state.platform === 'ios'}
        onChange={isIos => update({platform: isIos ? 'ios' : 'android'})}
      />
      <label>
        Replay an NMEA log through the rover
        <input
          type="file"
          style={{width: '95%'}}
          onChange={async ({target}) => {
            const buffer = await target.files?.[0]?.arrayBuffer();
            await (buffer && replayLog(gnss, new Uint8Array(buffer)));
          }}
        />
      </label>
      {info && (
        <p>
          Rovers stand on a 2 m pole. Wi-Fi rover: 127.0.0.1:
          {info.wifiReceiverPort}. Caster: 127.0.0.1:{info.casterPort},{' '}
          {info.user} / {info.password}. {info.ggaTimestamps.length} GGA
          received, {state.correctionByteCount} RTCM bytes written to the rover.
        </p>
      )}
    </fieldset>
  );
}
