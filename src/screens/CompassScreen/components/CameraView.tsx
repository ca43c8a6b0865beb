import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Notice} from '@/components/feedback/Notice';
import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useRuntime} from '@/hooks/useRuntime';
import type {Feature} from '@/models/feature';
import {TYPICAL_FIELD_OF_VIEW_DEG} from '@/services/CameraService';
import {computeFocalLength} from '@/survey/compass/projectTarget';

import {TargetMarker} from './TargetMarker';

const FRAME_ASPECT_RATIO = 4 / 3;

export function CameraView({target}: {target: Feature | null}) {
  const {t} = useTranslation(['compass', 'common']);
  const {Preview} = useRuntime().services.camera;
  const isScreenActive = useIsScreenActive();
  const [size, setSize] = useState({width: 0, height: 0});
  const [fieldOfViewDeg, setFieldOfViewDeg] = useState(
    TYPICAL_FIELD_OF_VIEW_DEG,
  );
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View
      className="flex-1 overflow-hidden rounded-card bg-ink"
      onLayout={({nativeEvent: {layout}}) => setSize(layout)}>
      {!hasFailed && (
        <View className="absolute inset-0">
          <Preview
            isActive={isScreenActive}
            onStarted={details => setFieldOfViewDeg(details.fieldOfViewDeg)}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
      {target && size.width > 0 && (
        <TargetMarker
          target={target}
          width={size.width}
          height={size.height}
          focalLength={computeFocalLength(
            size,
            fieldOfViewDeg,
            FRAME_ASPECT_RATIO,
          )}
        />
      )}
      {hasFailed && (
        <Notice
          className="m-3"
          tone="danger"
          message={t('cameraFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => setHasFailed(false),
          }}
        />
      )}
      {!target && (
        <Notice className="m-3" tone="info" message={t('needsTarget')} />
      )}
    </View>
  );
}
