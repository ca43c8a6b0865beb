import {useTranslation} from 'react-i18next';

import {SectionHeader} from '@/components/rows/SectionHeader';
import {ValueRow} from '@/components/rows/ValueRow';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import type {Observation} from '@/models/observation';

interface ObservationRowsProps {
  observation: Observation;
  /** The number of measured vertices. With several, `observation` is the least accurate. */
  observedCount: number;
}

function formatKnown(
  value: number | null,
  format: (value: number) => string,
): string | null {
  return value === null ? null : format(value);
}

export function ObservationRows({
  observation,
  observedCount,
}: ObservationRowsProps) {
  const {t} = useTranslation(['editor', 'gnss']);
  const {formatNumber, formatDateTime} = useLocaleFormat();
  const {formatAccuracy, formatHeight} = useUnits();
  const formatError = (errorM: number) => `±${formatAccuracy(errorM)}`;
  const {sampleCount} = observation;
  const facts = [
    ['quality', t(`gnss:states.${observation.quality}`)],
    [
      'horizontalAccuracy',
      formatKnown(observation.horizontalAccuracyM, formatError),
    ],
    [
      'verticalAccuracy',
      formatKnown(observation.verticalAccuracyM, formatError),
    ],
    ['sampleCount', sampleCount > 1 ? formatNumber(sampleCount) : null],
    [
      'horizontalStdDev',
      formatKnown(observation.horizontalStdDevM, formatAccuracy),
    ],
    [
      'verticalStdDev',
      formatKnown(observation.verticalStdDevM, formatAccuracy),
    ],
    ['satellites', formatKnown(observation.satsUsed, formatNumber)],
    ['hdop', formatKnown(observation.hdop, formatNumber)],
    ['poleHeight', formatHeight(observation.poleHeightM, 3)],
    [
      'ellipsoidalHeight',
      formatKnown(observation.ellipsoidalHeightM, formatHeight),
    ],
    ['receiver', observation.receiverName ?? t('observation.phone')],
    ['corrections', observation.correctionSource],
    ['referenceFrame', observation.referenceFrame],
    ['time', formatDateTime(observation.timestamp)],
  ] as const;
  return (
    <>
      <SectionHeader
        title={t(observedCount > 1 ? 'observation.worst' : 'observation.title')}
      />
      {facts.map(
        ([name, value]) =>
          value !== null && (
            <ValueRow
              key={name}
              label={t(`observation.${name}`)}
              value={value}
            />
          ),
      )}
    </>
  );
}
