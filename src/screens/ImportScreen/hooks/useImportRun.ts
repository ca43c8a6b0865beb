import type {ImportSession} from '@/formats/import/ImportSession';
import type {ImportProblem} from '@/formats/import/ProblemLog';
import {EmptyImportError, runImport} from '@/formats/import/runImport';
import type {ImportPlan} from '@/formats/import/stageSource';
import {UndecodableTextError} from '@/formats/text/UndecodableTextError';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';

import {countIncludedLayers} from '../includedLayers';

function listUnreadableSources(plans: ImportPlan[]): ImportProblem[] {
  return plans
    .filter(({preview}) => preview.failure)
    .map(({preview: {source}}) => ({
      fileName: source.name,
      reason: 'unreadableFile',
      count: 1,
      items: [],
    }));
}

/** Imports the ticked layers. `problems` are those known before the import, or the reasons that it was empty. */
export function useImportRun(
  projectId: string,
  session: ImportSession,
  plans: ImportPlan[],
  onUndecodableText: (error: UndecodableTextError) => void,
) {
  const runtime = useRuntime();
  const includedPlans = plans.filter(plan => countIncludedLayers(plan) > 0);
  const skippedFiles = [...session.problems, ...listUnreadableSources(plans)];
  const run = useTask(async (_: void, options) => {
    try {
      const summary = await runImport(
        runtime,
        projectId,
        includedPlans,
        options,
      );
      return {...summary, problems: [...summary.problems, ...skippedFiles]};
    } catch (error) {
      if (error instanceof UndecodableTextError) {
        onUndecodableText(error);
      }
      throw error;
    }
  });
  const {failure} = run;
  const sourceProblems =
    failure instanceof EmptyImportError
      ? failure.problems
      : includedPlans.flatMap(plan => plan.preview.problems);
  return {
    run,
    // The preview shows undecodable text as a question.
    failure: failure instanceof UndecodableTextError ? null : failure,
    problems: [...sourceProblems, ...skippedFiles],
  };
}
