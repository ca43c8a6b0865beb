import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Observation} from '@/models/observation';

import {Badge} from './Badge';
import {FIX_STATE_STYLES} from './fixStateStyles';

interface ObservationBadgeProps {
  observation: Observation;
  className?: string;
}

/** How a stored position was measured: "Fixed ±0.9 cm · 30 samples". */
export function ObservationBadge({
  observation: {quality, horizontalAccuracyM, sampleCount},
  className = 'self-start',
}: ObservationBadgeProps) {
  const {t} = useTranslation('gnss');
  const {formatAccuracy} = useUnits();
  const {icon, tone} = FIX_STATE_STYLES[quality];
  const label = [
    t(`states.${quality}`),
    horizontalAccuracyM !== null && `±${formatAccuracy(horizontalAccuracyM)}`,
    sampleCount > 1 && `· ${t('sampleCount', {count: sampleCount})}`,
  ]
    .filter(Boolean)
    .join(' ');
  return <Badge label={label} tone={tone} icon={icon} className={className} />;
}
