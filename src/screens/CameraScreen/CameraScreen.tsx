import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useAddLibraryPhotos} from '@/hooks/useAddLibraryPhotos';
import {usePermission} from '@/hooks/usePermission';
import {useToast} from '@/hooks/useToast';
import type {ScreenProps} from '@/navigation/routes';
import type {PhotoOwner} from '@/photos/photoEdits';

import {Viewfinder} from './components/Viewfinder';

export type CameraScreenParams = PhotoOwner;

export function CameraScreen({route, navigation}: ScreenProps<'Camera'>) {
  const {t} = useTranslation('photos');
  const {showErrorToast} = useToast();
  const {status, request, requestOrOpenSettings} = usePermission('camera');
  const library = useAddLibraryPhotos(route.params);

  useEffect(() => {
    request().catch(showErrorToast);
  }, [request, showErrorToast]);

  if (status === 'granted') {
    return <Viewfinder owner={route.params} />;
  }
  return (
    <ScreenLayout
      title={t('camera.title')}
      isScrollable={false}
      aside={<SummaryCard isAside icon={Images} title={t('library')} />}
      footer={
        <Button
          variant="secondary"
          icon={Images}
          label={t('chooseFromLibrary')}
          isBusy={library.isPending}
          onPress={() =>
            library.mutate(undefined, {
              onSuccess: count => count > 0 && navigation.goBack(),
            })
          }
        />
      }>
      {status !== undefined && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{
            label: t('camera.allow'),
            onPress: () => requestOrOpenSettings().catch(showErrorToast),
          }}
        />
      )}
    </ScreenLayout>
  );
}
