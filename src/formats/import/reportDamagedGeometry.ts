import type {ReportProblem} from './ProblemLog';

/**
 * Geometry parsers throw `RangeError` for damaged input, which skips that one item. Any other `error` is
 * thrown again. The name is compared because a `DataView` may throw from another realm.
 */
export function reportDamagedGeometry(
  error: unknown,
  reportProblem: ReportProblem,
  item: string | number,
): void {
  if ((error as Error).name !== 'RangeError') {
    throw error;
  }
  reportProblem('damagedGeometry', item);
}
