import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Target from 'lucide-react-native/icons/target';
import {useTranslation} from 'react-i18next';

import {FIX_STATE_STYLES} from '@/components/position/fixStateStyles';
import {OptionRow} from '@/components/rows/OptionRow';
import type {ProjectChanges} from '@/database/projects';
import {updateProject} from '@/database/projects';
import {useProject} from '@/hooks/useProject';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useUnits} from '@/hooks/useUnits';

const MINIMUM_QUALITIES = ['dgps', 'float', 'fixed'] as const;
const REQUIRED_ACCURACIES_M = [10, 5, 2, 1, 0.5, 0.1, 0.05, 0.03, 0.02];

export function RequirementRows({projectId}: {projectId: string}) {
  const {t} = useTranslation('gnss');
  const {formatAccuracy} = useUnits();
  const {data: project} = useProject(projectId);
  const update = useStoredMutation((transaction, changes: ProjectChanges) =>
    updateProject(transaction, projectId, changes),
  );
  const anyOption = {value: null, label: t('requirements.any')};
  return (
    <>
      <OptionRow
        icon={ShieldCheck}
        label={t('requirements.minimumQuality')}
        options={[
          {...anyOption, icon: FIX_STATE_STYLES.single.icon},
          ...MINIMUM_QUALITIES.map(value => ({
            value,
            label: t(`states.${value}`),
            icon: FIX_STATE_STYLES[value].icon,
          })),
        ]}
        value={project?.minimumQuality}
        onChange={minimumQuality => update.mutate({minimumQuality})}
      />
      <OptionRow
        icon={Target}
        label={t('requirements.accuracy')}
        options={[
          anyOption,
          ...REQUIRED_ACCURACIES_M.map(value => ({
            value,
            label: formatAccuracy(value),
          })),
        ]}
        value={project?.requiredAccuracyM}
        onChange={requiredAccuracyM => update.mutate({requiredAccuracyM})}
      />
    </>
  );
}
