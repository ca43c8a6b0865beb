import {useTranslation} from 'react-i18next';

import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {useFeature} from '@/hooks/useFeature';
import {useUpdateStakeoutSession} from '@/hooks/useUpdateStakeoutSession';
import {getGeometryClass} from '@/models/geometry';
import type {TargetSource} from '@/survey/stakeout/session';

interface LineModeControlProps {
  projectId: string;
  source: TargetSource | null;
}

/** Switches a line or an area between its edge and its vertices. Shows nothing for points. */
export function LineModeControl({projectId, source}: LineModeControlProps) {
  const {t} = useTranslation('stakeout');
  const updateSession = useUpdateStakeoutSession(projectId);
  const featureSource = source && 'featureId' in source ? source : null;
  const geometry = useFeature(featureSource?.featureId ?? null).data?.geometry;
  if (!featureSource || !geometry || getGeometryClass(geometry) === 'point') {
    return null;
  }
  return (
    <SegmentedControl
      label={t('options.mode')}
      options={(['line', 'vertices'] as const).map(value => ({
        value,
        label: t(`options.${value}`),
      }))}
      value={featureSource.kind}
      onChange={kind =>
        updateSession({source: {...featureSource, kind}, targetKey: null})
      }
    />
  );
}
