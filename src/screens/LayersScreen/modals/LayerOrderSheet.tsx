import {useTranslation} from 'react-i18next';

import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {Layer} from '@/models/layer';

import {SortableLayers} from '../components/SortableLayers';

interface LayerOrderSheetProps extends SheetProps {
  projectId: string;
  /** Bottom first. */
  layers: Layer[];
}

/** Dragging needs every row mounted, so it has this sheet instead of the screen's virtualised list. */
export function LayerOrderSheet({
  projectId,
  layers,
  ...sheetProps
}: LayerOrderSheetProps) {
  const {t} = useTranslation('layers');
  return (
    <BottomSheet {...sheetProps} isTall title={t('order')}>
      <SortableLayers projectId={projectId} layers={layers} />
    </BottomSheet>
  );
}
