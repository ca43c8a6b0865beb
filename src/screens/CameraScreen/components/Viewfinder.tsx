import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Pressable, View} from 'react-native';

import {livePositionAtom} from '@/atoms/livePosition';
import {DarkIconButton} from '@/components/buttons/DarkIconButton';
import {Notice} from '@/components/feedback/Notice';
import {DarkScreenLayout} from '@/components/layout/DarkScreenLayout';
import {colors} from '@/constants/theme';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useRuntime} from '@/hooks/useRuntime';
import {addFormPhoto} from '@/photos/addFormPhoto';
import type {PhotoOwner} from '@/photos/photoEdits';
import type {CameraDetails, CameraHandle} from '@/services/CameraService';

import {LastPhoto} from './LastPhoto';

/** Stays open after each photo, since a feature often needs several. */
export function Viewfinder({owner}: {owner: PhotoOwner}) {
  const {t} = useTranslation(['photos', 'common']);
  const navigation = useNavigation();
  const runtime = useRuntime();
  const {camera, feedback} = runtime.services;
  const isActive = useIsScreenActive();
  const cameraRef = useRef<CameraHandle>(null);
  const [details, setDetails] = useState<CameraDetails | null>(null);
  const [usesFlash, setUsesFlash] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  const capture = useMutation({
    async mutationFn(handle: CameraHandle) {
      const takenAt = Date.now();
      const live = runtime.store.get(livePositionAtom);
      const position = live?.isStale ? null : live;
      const path = await handle.takePhoto({usesFlash});
      await addFormPhoto(runtime, owner, path, {
        takenAt,
        lat: position?.lat ?? null,
        lon: position?.lon ?? null,
      });
      feedback.vibrate('record');
    },
  });
  const restartCamera = () => {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  };
  return (
    <DarkScreenLayout
      title={t('camera.title')}
      actions={
        details?.hasFlash && (
          <DarkIconButton
            icon={usesFlash ? Zap : ZapOff}
            label={t(usesFlash ? 'camera.flashOff' : 'camera.flashOn')}
            onPress={() => setUsesFlash(!usesFlash)}
          />
        )
      }
      controls={
        <View className="flex-row items-center justify-between px-2 py-2">
          <LastPhoto owner={owner} />
          <Pressable
            role="button"
            aria-label={t('takePhoto')}
            disabled={details === null || capture.isPending}
            onPress={() =>
              cameraRef.current && capture.mutate(cameraRef.current)
            }
            className="h-[88px] w-[88px] rounded-full border-4 border-white p-1 active:opacity-60">
            <View className="flex-1 items-center justify-center rounded-full bg-white">
              {(details === null || capture.isPending) && (
                <ActivityIndicator color={colors.ink} />
              )}
            </View>
          </Pressable>
          <DarkIconButton
            icon={Check}
            label={t('common:actions.done')}
            className="h-16 w-16 bg-white/15"
            isDisabled={capture.isPending}
            onPress={navigation.goBack}
          />
        </View>
      }>
      <camera.Preview
        key={attemptCount}
        ref={cameraRef}
        isActive={isActive}
        onStarted={startedDetails => {
          setDetails(startedDetails);
          setHasFailed(false);
        }}
        onError={() => setHasFailed(true)}
      />
      {hasFailed && (
        <Notice
          className="m-4"
          tone="danger"
          message={t('errors.cameraFailed')}
          action={{label: t('common:actions.retry'), onPress: restartCamera}}
        />
      )}
    </DarkScreenLayout>
  );
}
