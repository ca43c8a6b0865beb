import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FileIcon from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {describeError} from '@/locales/translateMessage';
import {removeExtension} from '@/models/filePath';
import {createLayerStyle} from '@/models/layerStyle';

import type {PreviewRow} from '../listPreviewRows';

const SYMBOL_SIZE = 32;

interface PreviewLayerRowProps {
  row: PreviewRow;
  onToggle: () => void;
}

export function PreviewLayerRow({
  row: {layer, preview, color, isIncluded},
  onToggle,
}: PreviewLayerRowProps) {
  const {t} = useTranslation(['importing', 'common']);

  if (preview.failure) {
    return (
      <Row
        label={preview.source.name}
        description={describeError(preview.failure)}
        leading={
          <FileX size={SYMBOL_SIZE} strokeWidth={1.5} color={colors.danger} />
        }
      />
    );
  }

  function describeContents(): string | undefined {
    if (preview.question) {
      return t('needsAnswer');
    }
    if (!layer) {
      return preview.isComplete ? t('errors.nothingToImport') : undefined;
    }
    if (layer.kind === 'raster') {
      return t('raster');
    }
    const {count, isCountExact} = layer;
    return isCountExact
      ? t('common:featureCount', {count})
      : t('moreFeatures', {count});
  }

  const SourceIcon = preview.question ? CircleHelp : FileIcon;
  return (
    <CheckRow
      role="checkbox"
      label={layer?.name ?? removeExtension(preview.source.name)}
      description={describeContents()}
      leading={
        layer ? (
          <LayerSymbol
            layer={{kind: layer.kind, style: createLayerStyle(color)}}
            size={SYMBOL_SIZE}
          />
        ) : (
          <SourceIcon
            size={SYMBOL_SIZE}
            strokeWidth={1.5}
            color={colors.secondary}
          />
        )
      }
      isChecked={isIncluded}
      onPress={onToggle}
    />
  );
}
