import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import type {Layer} from '@/models/layer';

import {LayerSymbol} from './LayerSymbol';

interface LayerSummaryRowProps {
  layer: Layer;
  featureCount: number;
}

/** A layer that an import or a received project brings. */
export function LayerSummaryRow({layer, featureCount}: LayerSummaryRowProps) {
  const {t} = useTranslation(['layers', 'common']);
  const {kind} = layer;
  return (
    <Row
      label={layer.name}
      description={
        kind === 'raster' || kind === 'wms'
          ? t(`kinds.${kind}`)
          : t('common:featureCount', {count: featureCount})
      }
      leading={<LayerSymbol layer={layer} />}
    />
  );
}
