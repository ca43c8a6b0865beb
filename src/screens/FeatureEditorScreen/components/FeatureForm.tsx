import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/Button';
import {ScreenLayout} from '@/components/ScreenLayout';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {FormEdits} from '@/survey/forms/formEdits';

import type {EditorData} from '../hooks/useEditorData';
import {useFeatureForm} from '../hooks/useFeatureForm';
import {AttributeFields} from './AttributeFields';
import {FeatureTextField} from './FeatureTextField';

interface FeatureFormProps {
  data: EditorData;
  restoredEdits?: FormEdits;
}

export function FeatureForm({data, restoredEdits}: FeatureFormProps) {
  const {t} = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const state = useFeatureForm(data, restoredEdits);
  const {feature} = state;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  return (
    <FormProvider {...state.form}>
      <ScreenLayout
        title={feature.name}
        subtitle={data.layer.name}
        isScrollable={false}
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={state.isSaving}
            onPress={() => state.save(navigation.goBack)}
          />
        }>
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} className="gap-4 pb-6">
            <FeatureTextField name="name" feature={feature} />
            <AttributeFields
              fields={data.fields}
              storedAttributes={feature.attributes}
              contentRef={contentRef}
              onInvalidField={y => scrollRef.current?.scrollTo({y})}
            />
            <FeatureTextField name="note" feature={feature} />
          </View>
        </ScrollView>
        <DiscardChangesSheet
          hasChanges={state.hasChanges}
          onDiscard={() => state.discard()}
        />
      </ScreenLayout>
    </FormProvider>
  );
}
