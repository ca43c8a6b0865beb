import type {Satellite} from '@/models/fix';

import {getSatelliteKey} from './nmea/satelliteNumbers';

/** Dual-band receivers list a satellite once per signal. Returns each once, with its strongest signal. */
export function mergeSignals(signals: Satellite[]): Satellite[] {
  const satellitesByKey = new Map<string, Satellite>();
  for (const signal of signals) {
    const key = getSatelliteKey(signal);
    const known = satellitesByKey.get(key) ?? signal;
    satellitesByKey.set(key, {
      constellation: signal.constellation,
      prn: signal.prn,
      snr: Math.max(known.snr ?? 0, signal.snr ?? 0) || null,
      elevationDeg: known.elevationDeg ?? signal.elevationDeg,
      azimuthDeg: known.azimuthDeg ?? signal.azimuthDeg,
      used: known.used || signal.used,
    });
  }
  return [...satellitesByKey.values()];
}
