import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {CoordinateSystemSheet} from '@/modals/CoordinateSystemSheet';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {CustomSystemSheet} from '../modals/CustomSystemSheet';

interface GridSectionProps {
  grid: CoordinateSystem | null;
  isSelected: boolean;
  position: Position | null;
  onSelect: (system: CoordinateSystem) => void;
}

export function GridSection({
  grid,
  isSelected,
  position,
  onSelect,
}: GridSectionProps) {
  const {t} = useTranslation('coordinates');
  const [openSheet, setOpenSheet] = useState<'catalogue' | 'custom' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const customSystem = grid?.code === null ? grid : null;
  return (
    <>
      <SectionHeader title={t('grid')} />
      {grid && (
        <CheckRow
          role="radio"
          label={grid.name}
          description={grid.code ?? grid.definition}
          isChecked={isSelected}
          onPress={() => onSelect(grid)}
        />
      )}
      <Row
        icon={Search}
        label={t('catalogue.open')}
        onPress={() => setOpenSheet('catalogue')}
      />
      <Row
        icon={SquarePen}
        label={t(customSystem ? 'custom.edit' : 'custom.open')}
        onPress={() => setOpenSheet('custom')}
      />
      <CoordinateSystemSheet
        isVisible={openSheet === 'catalogue'}
        onClose={closeSheet}
        near={position}
        onSelect={onSelect}
      />
      <CustomSystemSheet
        isVisible={openSheet === 'custom'}
        onClose={closeSheet}
        initialSystem={customSystem}
        position={position}
        onSave={onSelect}
      />
    </>
  );
}
