import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AttributeList} from '@/components/features/AttributeList';
import {LockedLayerNotice} from '@/components/features/LockedLayerNotice';
import {PhotoStrip} from '@/components/features/PhotoStrip';
import {FieldFrame} from '@/components/fields/FieldFrame';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Text} from '@/components/Text';
import {MapThumbnail} from '@/map/MapThumbnail';

import type {EditorData} from '../hooks/useEditorData';
import {useFeatureShapes} from '../hooks/useFeatureShapes';
import {GeometryCard} from './GeometryCard';

/** A stored feature of a locked layer, read-only. */
export function LockedFeature({feature, layer, fields}: EditorData) {
  const {t} = useTranslation(['editor', 'common']);
  const shapes = useFeatureShapes(feature, layer);
  return (
    <ScreenLayout
      title={feature.name || t('common:unnamedFeature')}
      subtitle={layer.name}
      aside={
        <MapThumbnail
          className="flex-1 rounded-button"
          projectId={layer.projectId}
          shapes={shapes}
        />
      }>
      <View className="gap-4 pt-1">
        <LockedLayerNotice className="mx-5" />
        <GeometryCard feature={feature} layer={layer} />
        <AttributeList fields={fields} attributes={feature.attributes} />
        <PhotoStrip projectId={layer.projectId} featureId={feature.id} />
        {feature.note !== '' && (
          <FieldFrame className="px-5" label={t('note')}>
            <Text selectable>{feature.note}</Text>
          </FieldFrame>
        )}
      </View>
    </ScreenLayout>
  );
}
