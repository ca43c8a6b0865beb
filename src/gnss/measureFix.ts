import {convertFrameToWgs84} from '@/geodesy/referenceFrames';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Fix} from '@/models/fix';
import type {NtripProfile} from '@/models/ntripProfile';
import type {MeasuredPosition} from '@/models/observation';
import type {AltitudeReference, Antenna} from '@/models/receiver';

import type {HeightSource, ProjectGeoidGrid} from './heights/reduceHeight';
import {reduceHeight} from './heights/reduceHeight';

export interface MeasurementSetup {
  receiverName: string | null;
  antenna: Antenna;
  altitudeReference: AltitudeReference | null;
  geoidGrid: ProjectGeoidGrid | null;
  projectSystem: CoordinateSystem | null;
  /** The stream whose corrections the receiver has. */
  corrections: Pick<NtripProfile, 'mountpoint' | 'referenceFrame'> | null;
}

export interface Measurement {
  measured: MeasuredPosition;
  heightSource: HeightSource | null;
}

/** Reduces a fix from the antenna to the ground. Returns null for a fix without a measured position. */
export function measureFix(
  fix: Fix,
  setup: MeasurementSetup,
): Measurement | null {
  const {lon, lat, quality} = fix;
  if (quality === 'none' || lon === null || lat === null) {
    return null;
  }
  const {poleHeightM, phaseCenterOffsetM, reportsPoleTip} = setup.antenna;
  const antennaHeightM = reportsPoleTip ? 0 : poleHeightM + phaseCenterOffsetM;
  const height = reduceHeight(
    {lon, lat, alt: fix.alt, geoidSeparationM: fix.geoidSeparationM},
    {...setup, antennaHeightM},
  );
  const corrections = quality === 'single' ? null : setup.corrections;
  const referenceFrame = corrections?.referenceFrame ?? null;
  const position = convertFrameToWgs84(
    [lon, lat],
    referenceFrame,
    setup.projectSystem,
  ).slice(0, 2);
  return {
    heightSource: height.source,
    measured: {
      position:
        height.seaLevelHeightM === null
          ? position
          : [...position, height.seaLevelHeightM],
      observation: {
        timestamp: fix.timestamp,
        quality,
        horizontalAccuracyM: fix.horizontalAccuracyM,
        verticalAccuracyM: fix.verticalAccuracyM,
        hdop: fix.hdop,
        satsUsed: fix.satsUsed,
        ellipsoidalHeightM: height.ellipsoidalHeightM,
        geoidSeparationM: height.geoidSeparationM,
        poleHeightM,
        phaseCenterOffsetM,
        receiverName: setup.receiverName,
        correctionSource: corrections?.mountpoint ?? null,
        referenceFrame,
        sampleCount: 1,
        horizontalStdDevM: null,
        verticalStdDevM: null,
      },
    },
  };
}
