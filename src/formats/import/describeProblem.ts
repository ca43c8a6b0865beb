import {translateMessage} from '@/locales/translateMessage';

import type {ImportProblem} from './ProblemLog';

/** Returns the translated reason with its count, and the file and the items that it concerns. */
export function describeProblem({
  fileName,
  reason,
  count,
  items,
}: ImportProblem): {reason: string; details: string} {
  const listedItems = [...new Set(items)].filter(item => item !== fileName);
  const itemList = [
    ...listedItems,
    ...(count > items.length ? ['…'] : []),
  ].join(', ');
  return {
    reason: translateMessage(`importing:problems.${reason}`, {count}),
    details: listedItems.length === 0 ? fileName : `${fileName}: ${itemList}`,
  };
}
