import {useRef} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {MapThumbnail} from '@/map/MapThumbnail';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {FormEdits} from '@/survey/forms/formEdits';
import {getEditedName} from '@/survey/forms/formEdits';
import {findNameField} from '@/survey/forms/nameField';

import type {EditorData} from '../hooks/useEditorData';
import {useFeatureForm} from '../hooks/useFeatureForm';
import {useFeatureShapes} from '../hooks/useFeatureShapes';
import {AttributeFields} from './AttributeFields';
import {EditorFooter} from './EditorFooter';
import {EditorMenu} from './EditorMenu';
import {FeatureTextField} from './FeatureTextField';
import {FolderRow} from './FolderRow';
import {GeometryActions} from './GeometryActions';
import {GeometryCard} from './GeometryCard';
import {PhotoField} from './PhotoField';
import {SymbolRow} from './SymbolRow';

interface FeatureFormProps {
  data: EditorData;
  restoredEdits?: FormEdits;
  previousName?: string;
}

export function FeatureForm({
  data,
  restoredEdits,
  previousName,
}: FeatureFormProps) {
  const {t} = useTranslation();
  const state = useFeatureForm(data, restoredEdits);
  const {feature, form} = state;
  const {layer, fields} = data;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [icon = feature.icon, color = feature.color] = useWatch({
    control: form.control,
    name: ['icon', 'color'],
  });
  const name = useWatch({
    control: form.control,
    compute: edits => getEditedName(feature, fields, edits),
  });
  const shownFeature = {...feature, icon, color};
  const shapes = useFeatureShapes(shownFeature, layer);
  return (
    <FormProvider {...form}>
      <ScreenLayout
        title={name || t('unnamedFeature')}
        subtitle={layer.name}
        actions={<EditorMenu data={data} state={state} />}
        isScrollable={false}
        aside={
          <MapThumbnail
            className="flex-1 rounded-button"
            projectId={layer.projectId}
            shapes={shapes}
          />
        }
        footer={<EditorFooter data={data} state={state} />}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive">
          <View
            ref={contentRef}
            collapsable={false}
            className="gap-4 pb-6 pt-1">
            <GeometryCard
              feature={shownFeature}
              layer={layer}
              previousName={previousName}
              renderActions={closeThenRun => (
                <GeometryActions
                  data={data}
                  state={state}
                  closeThenRun={closeThenRun}
                />
              )}
            />
            {!findNameField(feature, fields) && (
              <FeatureTextField name="name" feature={feature} />
            )}
            {fields.length > 0 && (
              <AttributeFields
                fields={fields}
                storedAttributes={feature.attributes}
                contentRef={contentRef}
                onInvalidField={y => scrollRef.current?.scrollTo({y})}
              />
            )}
            <PhotoField projectId={layer.projectId} featureId={feature.id} />
            <FeatureTextField name="note" feature={feature} />
            <View>
              <FolderRow projectId={layer.projectId} feature={feature} />
              <SymbolRow feature={shownFeature} style={layer.style} />
            </View>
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
