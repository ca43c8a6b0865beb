import {z} from 'zod';

import type {Setting} from '@/database/settings';
import type {HeightUnit} from '@/models/coordinateSystem';
import {heightUnitSchema} from '@/models/coordinateSystem';

export const METRES_PER_UNIT: Record<HeightUnit, number> = {
  metre: 1,
  foot: 0.3048,
  usSurveyFoot: 1200 / 3937,
};

export const AREA_UNITS = [
  'hectare',
  'squareMetre',
  'acre',
  'squareFoot',
] as const;

const unitsSchema = z.object({
  length: heightUnitSchema,
  area: z.enum(AREA_UNITS),
});

export type Units = z.infer<typeof unitsSchema>;

export const UNITS_SETTING: Setting<Units> = {
  name: 'units',
  schema: unitsSchema,
  defaultValue: {length: 'metre', area: 'hectare'},
};
