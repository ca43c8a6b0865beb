import i18next from 'i18next';

import type {Target} from './target';

export function formatTargetName({
  kind,
  featureId,
  name,
  ordinal,
}: Target): string {
  if (featureId === null) {
    return i18next.t('stakeout:typedTarget');
  }
  const featureName = name || i18next.t('unnamedFeature');
  if (ordinal === null) {
    return featureName;
  }
  return i18next.t(
    kind === 'line' ? 'stakeout:partName' : 'stakeout:vertexName',
    {name: featureName, ordinal},
  );
}
