import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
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
  const preview = <StylePreview layer={layer} style={controls.style} />;
  return (
    <ScreenLayout
      title={t('style.title')}
      subtitle={layer.name}
      isScrollable={false}
      aside={preview}
      footer={
        <Button
          label={t('common:actions.save')}
          isBusy={isSaving}
          onPress={save}
        />
      }>
      {!isLandscape && <View className="mx-5 h-[30%]">{preview}</View>}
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
        {section === 'labels' && <LabelSection fields={fields} {...controls} />}
      </ScrollView>
      <DiscardChangesSheet hasChanges={hasChanges} />
    </ScreenLayout>
  );
}
