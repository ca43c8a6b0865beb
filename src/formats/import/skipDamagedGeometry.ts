import type {ReportProblem} from './ProblemLog';

/**
 * Runs `readItem`. Geometry parsers throw `RangeError` for damaged input, which skips that one item
 * and reports it. The name is compared because a `DataView` may throw from another realm.
 */
export function skipDamagedGeometry(
  reportProblem: ReportProblem,
  item: string | number,
  readItem: () => void,
): void {
  try {
    readItem();
  } catch (error) {
    if ((error as Error).name !== 'RangeError') {
      throw error;
    }
    reportProblem('damagedGeometry', item);
  }
}
