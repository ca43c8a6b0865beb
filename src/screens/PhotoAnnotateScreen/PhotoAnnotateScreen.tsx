import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {DarkScreenLayout} from '@/components/layout/DarkScreenLayout';
import {colors} from '@/constants/theme';
import {describeError} from '@/locales/translateMessage';
import type {ScreenProps} from '@/navigation/routes';
import type {FormPhoto} from '@/photos/photoEdits';

import {AnnotationEditor} from './components/AnnotationEditor';
import {useAnnotationContext} from './hooks/useAnnotationContext';

export interface PhotoAnnotateScreenParams {
  projectId: string;
  photo: FormPhoto;
}

export function PhotoAnnotateScreen({route}: ScreenProps<'PhotoAnnotate'>) {
  const {t} = useTranslation('photos');
  const {projectId, photo} = route.params;
  const {data: context, error} = useAnnotationContext(
    projectId,
    photo.annotatedPath ?? photo.filePath,
  );
  if (context) {
    return <AnnotationEditor {...route.params} context={context} />;
  }
  return (
    <DarkScreenLayout title={t('annotate.title')} controls={null}>
      <View className="flex-1 justify-center p-5">
        {error ? (
          <Notice tone="danger" message={describeError(error)} />
        ) : (
          <ActivityIndicator size="large" color={colors.white} />
        )}
      </View>
    </DarkScreenLayout>
  );
}
