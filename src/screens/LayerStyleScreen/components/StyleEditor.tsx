import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';

import {useStyleForm} from '../hooks/useStyleForm';
import {LabelSection} from './LabelSection';
import {RuleSection} from './RuleSection';
import {StylePreview} from './StylePreview';
import {SymbolSection} from './SymbolSection';

const SECTIONS = ['symbol', 'rules', 'labels'] as const;

export function StyleEditor({
  layer,
  fields,
}: {
  layer: Layer;
  fields: AttributeField[];
}) {
  const {t} = useTranslation(['layers', 'common']);
  const isLandscape = useIsLandscape();
  const {hasChanges, isSaving, save, ...controls} = useStyleForm(layer);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('symbol');
  const saveLabel = t('common:actions.save');
  return (
    <ScreenLayout
      title={t('style.title')}
      subtitle={layer.name}
      isScrollable={false}
      isFullWidth
      actions={
        isLandscape && (
          <Button
            className="me-3 min-h-12 px-8"
            label={saveLabel}
            isBusy={isSaving}
            onPress={save}
          />
        )
      }
      footer={
        !isLandscape && (
          <Button label={saveLabel} isBusy={isSaving} onPress={save} />
        )
      }>
      <View className={mergeClassNames('flex-1', isLandscape && 'flex-row')}>
        <View
          className={isLandscape ? 'mb-3 ms-5 mt-3 flex-1' : 'mx-5 h-[32%]'}>
          <StylePreview layer={layer} style={controls.style} />
        </View>
        <View className="flex-1">
          <View className="px-5 pb-1 pt-3">
            <SegmentedControl
              label={t('style.title')}
              options={SECTIONS.map(value => ({
                value,
                label: t(`style.${value}`),
              }))}
              value={section}
              onChange={setSection}
            />
          </View>
          <ScrollView
            key={section}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="pb-6 pt-3">
            {section === 'symbol' && (
              <SymbolSection kind={layer.kind} {...controls} />
            )}
            {section === 'rules' && (
              <RuleSection layer={layer} fields={fields} {...controls} />
            )}
            {section === 'labels' && (
              <LabelSection fields={fields} {...controls} />
            )}
          </ScrollView>
        </View>
      </View>
      <DiscardChangesSheet hasChanges={hasChanges} />
    </ScreenLayout>
  );
}
