import {projectTable, updateProject} from '@/database/projects';
import type {Setting} from '@/database/settings';
import {writeSetting} from '@/database/settings';
import {useSetting} from '@/hooks/useSetting';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {
  CoordinateDisplay,
  CoordinateSystem,
} from '@/models/coordinateSystem';
import {coordinateSystemSchema} from '@/models/coordinateSystem';

interface DisplayChoice {
  /** The grid that the project showed before, so that a look at degrees loses no custom definition or datum shift. */
  lastGrid: CoordinateSystem | null;
  selectDisplay: (display: CoordinateDisplay) => void;
  selectGrid: (system: CoordinateSystem) => void;
}

function getLastGridSetting(
  projectId: string,
): Setting<CoordinateSystem | null> {
  return {
    name: 'lastGrid',
    projectId,
    schema: coordinateSystemSchema.nullable(),
    defaultValue: null,
  };
}

export function useDisplayChoice(projectId: string): DisplayChoice {
  const setting = getLastGridSetting(projectId);
  const {mutate} = useStoredMutation(
    async (transaction, crsDisplay: CoordinateDisplay) => {
      const {crsDisplay: previous} = await projectTable.get(
        transaction,
        projectId,
      );
      if (previous.format === 'grid') {
        await writeSetting(transaction, setting, previous.system);
      }
      await updateProject(transaction, projectId, {crsDisplay});
    },
  );
  return {
    lastGrid: useSetting(setting).value,
    selectDisplay: mutate,
    selectGrid: system => mutate({format: 'grid', system}),
  };
}
