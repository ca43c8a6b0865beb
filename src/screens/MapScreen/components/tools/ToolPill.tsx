import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {TopPill} from '@/components/layout/TopPill';
import {useFeature} from '@/hooks/useFeature';
import {DRAWING_TOOLS} from '@/survey/drawing/tools';

import {useActiveLayer} from '../../hooks/useActiveLayer';
import {ActiveLayerSheet} from '../../modals/ActiveLayerSheet';
import type {DrawingProps} from './ToolPanel';

/** Names the layer that a new feature goes to, or the feature that is edited. */
export function ToolPill({drawing}: DrawingProps) {
  const {t} = useTranslation(['map', 'tools', 'common']);
  const {toolName, featureId, isNewFeature} = drawing;
  const {target} = DRAWING_TOOLS[toolName];
  const layer = useActiveLayer(target);
  const {data: feature} = useFeature(isNewFeature ? null : featureId);
  const [isChoosing, setIsChoosing] = useState(false);
  if (!isNewFeature) {
    const text = t('tools:editing', {
      name: feature?.name || t('common:unnamedFeature'),
    });
    return <TopPill text={text} label={text} />;
  }
  const name = layer?.name ?? t(`defaultLayerNames.${target}`);
  return (
    <>
      <TopPill
        text={name}
        caption={t(`tools:names.${toolName}`)}
        label={t('activeLayer.label', {name})}
        leading={layer && <LayerSymbol layer={layer} size={28} />}
        icon={ChevronDown}
        onPress={() => setIsChoosing(true)}
      />
      <ActiveLayerSheet
        target={target}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
