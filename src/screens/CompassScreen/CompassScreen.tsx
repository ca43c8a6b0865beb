import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {mergeClassNames} from '@/components/mergeClassNames';
import {CompassNotice} from '@/components/position/CompassNotice';
import {useFeature} from '@/hooks/useFeature';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {usePermission} from '@/hooks/usePermission';
import {useWatchHeading} from '@/hooks/useWatchHeading';
import type {ScreenProps} from '@/navigation/routes';

import {CameraView} from './components/CameraView';
import {DialView} from './components/DialView';
import {NorthControl} from './components/NorthControl';
import {TargetCard} from './components/TargetCard';

export interface CompassScreenParams {
  projectId: string;
  featureId?: string;
}

export function CompassScreen({route}: ScreenProps<'Compass'>) {
  const {projectId} = route.params;
  const {t} = useTranslation('compass');
  const isLandscape = useIsLandscape();
  const cameraPermission = usePermission('camera');
  const [featureId, setFeatureId] = useState(route.params.featureId ?? null);
  const [view, setView] = useState<'dial' | 'camera'>('dial');
  const target = useFeature(featureId).data ?? null;
  const hasCamera = cameraPermission.status === 'granted';
  useWatchHeading();

  const viewControl = (
    <SegmentedControl
      label={t('view')}
      options={(['dial', 'camera'] as const).map(value => ({
        value,
        label: t(value),
      }))}
      value={view}
      onChange={async value => {
        if (value === 'camera') {
          await cameraPermission.request();
        }
        setView(value);
      }}
    />
  );
  const mainView =
    view === 'camera' && hasCamera ? (
      <CameraView target={target} />
    ) : (
      <DialView target={target} />
    );
  const details = (
    <>
      {view === 'camera' && !hasCamera && (
        <Notice
          tone="info"
          message={t('cameraDenied.message')}
          action={{
            label: t('cameraDenied.allow'),
            onPress: cameraPermission.requestOrOpenSettings,
          }}
        />
      )}
      <CompassNotice />
      <TargetCard
        projectId={projectId}
        target={target}
        onSelect={setFeatureId}
      />
      {view === 'dial' && <NorthControl />}
    </>
  );

  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      isFullWidth={isLandscape}>
      <View
        className={mergeClassNames(
          'flex-1 gap-3 px-5',
          isLandscape && 'flex-row gap-5',
        )}>
        {!isLandscape && viewControl}
        <View
          className={mergeClassNames('min-h-52 flex-1', isLandscape && 'pb-3')}>
          {mainView}
        </View>
        <View className={isLandscape ? 'w-80 max-w-[50%]' : 'shrink'}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerClassName="gap-3 pb-3">
            {isLandscape && viewControl}
            {details}
          </ScrollView>
        </View>
      </View>
    </ScreenLayout>
  );
}
