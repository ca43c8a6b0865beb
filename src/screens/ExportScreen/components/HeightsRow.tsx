import Mountain from 'lucide-react-native/icons/mountain';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import type {ExportLayer} from '@/formats/export/ExportFormat';
import type {ExportFormatName} from '@/formats/export/exportFormats';
import {EXPORT_FORMATS} from '@/formats/export/exportFormats';
import {LENGTH_LABELS} from '@/geodesy/createUnitFormat';

interface HeightsRowProps {
  layers: ExportLayer[];
  format: ExportFormatName;
}

/** The references and units of the heights in the file. */
export function HeightsRow({layers, format}: HeightsRowProps) {
  const {t} = useTranslation('exporting');
  const {hasSeaLevelHeights} = EXPORT_FORMATS[format];
  const texts = layers
    .filter(layer => layer.heightFeatureCount > 0)
    .map(({layer: {heightReference}, heightUnit}) => {
      const reference =
        hasSeaLevelHeights && heightReference === 'ellipsoidal'
          ? 'seaLevel'
          : heightReference;
      return t(`heightReferences.${reference}`, {
        unit: LENGTH_LABELS[heightUnit],
      });
    });
  return (
    <Row
      icon={Mountain}
      label={t('heights')}
      value={[...new Set(texts)].join('\n') || t('noHeights')}
    />
  );
}
