import {useAtomValue} from 'jotai';
import {z} from 'zod';

import {modelFieldAtom} from '@/atoms/compass';
import type {Setting} from '@/database/settings';
import {useSetting} from '@/hooks/useSetting';
import {normalizeBearingDeg} from '@/models/angles';

type North = 'true' | 'magnetic';

const NORTH_SETTING: Setting<North> = {
  name: 'compassNorth',
  schema: z.enum(['true', 'magnetic']),
  defaultValue: 'true',
};

interface NorthState {
  /** Magnetic without a position, because the declination is unknown. */
  north: North;
  setNorth: (north: North) => void;
  declinationDeg: number | null;
  /** Converts a magnetic bearing to one from `north`. */
  convertBearingDeg: (magneticBearingDeg: number) => number;
}

export function useNorth(): NorthState {
  const {value, setValue} = useSetting(NORTH_SETTING);
  const declinationDeg = useAtomValue(modelFieldAtom)?.declinationDeg ?? null;
  const isTrue = value === 'true' && declinationDeg !== null;
  return {
    north: isTrue ? 'true' : 'magnetic',
    setNorth: setValue,
    declinationDeg,
    convertBearingDeg: magneticBearingDeg =>
      normalizeBearingDeg(magneticBearingDeg + (isTrue ? declinationDeg : 0)),
  };
}
