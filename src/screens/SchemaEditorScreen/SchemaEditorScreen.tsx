import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useLayerWithFields} from '@/hooks/useLayers';
import type {AttributeField} from '@/models/attributeSchema';
import type {ScreenProps} from '@/navigation/routes';

import {FieldList} from './components/FieldList';
import {FormPreview} from './components/FormPreview';
import {FieldSheet} from './modals/FieldSheet';

export interface SchemaEditorScreenParams {
  projectId: string;
  layerId: string;
}

export function SchemaEditorScreen({route}: ScreenProps<'SchemaEditor'>) {
  const {t} = useTranslation('schema');
  const query = useLayerWithFields(route.params.layerId);
  const [editedField, setEditedField] = useState<AttributeField | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openField = (field: AttributeField | null) => {
    setEditedField(field);
    setIsSheetVisible(true);
  };
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={query.data?.layer.name}
      aside={<FormPreview fields={query.data?.fields ?? []} />}
      footer={
        query.data?.layer.isLocked === false && (
          <Button
            icon={Plus}
            label={t('addField')}
            onPress={() => openField(null)}
          />
        )
      }>
      <QueryView query={query}>
        {data => (
          <>
            <FieldList {...data} onOpenField={openField} />
            <FieldSheet
              {...data}
              field={editedField}
              isVisible={isSheetVisible}
              onClose={() => setIsSheetVisible(false)}
            />
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
