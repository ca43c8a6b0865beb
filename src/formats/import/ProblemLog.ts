const MAX_LISTED_ITEM_COUNT = 500;

/** Each is a key under `importing:problems`. */
export type ProblemReason =
  | 'badPoint'
  | 'badRow'
  | 'binaryValue'
  | 'damagedGeometry'
  | 'deletedRow'
  | 'extraCells'
  | 'missingDbf'
  | 'missingLink'
  | 'missingOverlay'
  | 'missingPhoto'
  | 'otherZone'
  | 'outOfRange'
  | 'titleRow'
  | 'unreadableFile'
  | 'unreadableHeight'
  | 'unstoredDetail'
  | 'unsupportedItem';

/** Everything that one file lost for one reason. */
export interface ImportProblem {
  fileName: string;
  reason: ProblemReason;
  count: number;
  /** Row numbers or names, of the first occurrences. */
  items: string[];
}

export type ReportProblem = (
  reason: ProblemReason,
  item: string | number,
) => void;

export class ProblemLog {
  private readonly problems = new Map<string, ImportProblem>();

  createReporter(fileName: string): ReportProblem {
    return (reason, item) => {
      const key = `${reason} ${fileName}`;
      const problem = this.problems.get(key) ?? {
        fileName,
        reason,
        count: 0,
        items: [],
      };
      this.problems.set(key, problem);
      if (++problem.count <= MAX_LISTED_ITEM_COUNT) {
        problem.items.push(String(item));
      }
    };
  }

  list(): ImportProblem[] {
    return [...this.problems.values()];
  }
}
