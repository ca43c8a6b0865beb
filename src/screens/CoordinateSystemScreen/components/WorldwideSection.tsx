import {useTranslation} from 'react-i18next';

import {CheckRow} from '@/components/rows/CheckRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {createCoordinateFormat} from '@/geodesy/createCoordinateFormat';
import type {CoordinateDisplay} from '@/models/coordinateSystem';
import {WORLDWIDE_FORMATS} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

/** Shows what each format looks like until the project has a position. */
const EXAMPLE_POSITION = [15.0181, 52.4612];

interface WorldwideSectionProps {
  display: CoordinateDisplay;
  position: Position | null;
  onSelect: (display: CoordinateDisplay) => void;
}

export function WorldwideSection({
  display,
  position,
  onSelect,
}: WorldwideSectionProps) {
  const {t} = useTranslation('coordinates');
  return (
    <>
      <SectionHeader title={t('worldwide')} />
      {WORLDWIDE_FORMATS.map(format => (
        <CheckRow
          key={format}
          role="radio"
          label={t(`formats.${format}`)}
          description={createCoordinateFormat({format}, t).formatPosition(
            position ?? EXAMPLE_POSITION,
          )}
          isChecked={display.format === format}
          onPress={() => onSelect({format})}
        />
      ))}
    </>
  );
}
