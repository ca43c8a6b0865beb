import type {ShiftGrid} from '@/models/shiftGrid';
import {shiftGridSchema} from '@/models/shiftGrid';

import {SharedTable} from './SharedTable';

export const shiftGridTable = new SharedTable<ShiftGrid>({
  name: 'shiftGrids',
  schema: shiftGridSchema,
});
