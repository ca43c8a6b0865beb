import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {formatCoordinates} from '@/geodesy/coordinateText';
import {findSamplePosition} from '@/geodesy/customSystem';
import {describeDatumShift} from '@/geodesy/describeDatumShift';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

interface DefinitionTestProps {
  system: CoordinateSystem;
  position: Position | null;
}

/** One position in WGS84 and in the system, for the user to compare with a known point. */
export function DefinitionTest({system, position}: DefinitionTestProps) {
  const {t} = useTranslation('coordinates');
  const samplePosition = findSamplePosition(system, position);
  const shift = describeDatumShift(system);
  const message = t('custom.sample', {
    degrees: formatCoordinates(samplePosition, {format: 'decimalDegrees'}).text,
    coordinates: formatCoordinates(samplePosition, {format: 'grid', system})
      .text,
  });
  return (
    <>
      <Notice tone="success" title={t('custom.valid')} message={message} />
      {!shift.isKnown && (
        <Notice
          tone="warning"
          title={t('custom.noShift')}
          message={shift.accuracy}
        />
      )}
    </>
  );
}
