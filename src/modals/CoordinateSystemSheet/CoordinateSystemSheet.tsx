import {useTranslation} from 'react-i18next';

import {createCatalogueSystem} from '@/geodesy/catalogue';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import type {SheetProps} from '../BottomSheet';
import {BottomSheet} from '../BottomSheet';
import {useActionAfterClose} from '../useActionAfterClose';
import {CatalogueList} from './CatalogueList';

interface CoordinateSystemSheetProps extends SheetProps {
  /** Systems valid here are listed first, and get the datum shift that is best here. The default is the live position. */
  near?: Position | null;
  /** Runs after the sheet has closed. */
  onSelect: (system: CoordinateSystem) => void;
}

/** Searches the EPSG catalogue. Keep it mounted while it closes. */
export function CoordinateSystemSheet({
  near,
  onSelect,
  ...sheetProps
}: CoordinateSystemSheetProps) {
  const {t} = useTranslation('coordinates');
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} title={t('title')} isTall onClosed={onClosed}>
      <CatalogueList
        near={near}
        onSelect={(entry, position) =>
          closeThenRun(() => onSelect(createCatalogueSystem(entry, position)))
        }
      />
    </BottomSheet>
  );
}
