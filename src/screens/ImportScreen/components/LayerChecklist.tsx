import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import FileIcon from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import type {ImportPlan} from '@/formats/import/stageSource';
import {describeError} from '@/locales/translateMessage';
import {removeExtension} from '@/models/filePath';
import {createLayerStyle} from '@/models/layerStyle';

import type {PreviewRow} from '../listPreviewRows';
import {listPreviewRows} from '../listPreviewRows';

const SYMBOL_SIZE = 32;

interface LayerChecklistProps {
  plans: ImportPlan[];
  onToggle: (planIndex: number, layerIndex: number) => void;
}

export function LayerChecklist({plans, onToggle}: LayerChecklistProps) {
  const {t} = useTranslation(['importing', 'common']);

  const isPartial = plans.some(
    ({preview}) => preview.layers.length > 0 && !preview.isComplete,
  );

  function describeRow({layer, preview}: PreviewRow): string | undefined {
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

  return (
    <>
      <SectionHeader title={t('layers')} />
      {listPreviewRows(plans).map(row => {
        const {key, layer, preview, color} = row;
        const SourceIcon = preview.question ? CircleHelp : FileIcon;
        return preview.failure ? (
          <Row
            key={key}
            label={preview.source.name}
            description={describeError(preview.failure)}
            leading={
              <FileX
                size={SYMBOL_SIZE}
                strokeWidth={1.5}
                color={colors.danger}
              />
            }
          />
        ) : (
          <CheckRow
            key={key}
            role="checkbox"
            label={layer?.name ?? removeExtension(preview.source.name)}
            description={describeRow(row)}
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
            isChecked={row.isIncluded}
            onPress={() => onToggle(row.planIndex, row.layerIndex)}
          />
        );
      })}
      {isPartial && (
        <Text className="px-5 pt-2 text-small text-secondary">
          {t('partialPreview')}
        </Text>
      )}
    </>
  );
}
