import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {hasFreshPositionAtom} from '@/atoms/livePosition';
import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {Text} from '@/components/Text';
import {useIsNarrow} from '@/hooks/useIsNarrow';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useUnits} from '@/hooks/useUnits';
import {AveragingSheet} from '@/modals/AveragingSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {MeasuredPosition} from '@/models/observation';
import {formatTargetName} from '@/survey/stakeout/formatTargetName';
import {computeGuidance} from '@/survey/stakeout/guidance';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import {toGroundPosition} from '@/survey/stakeout/stakedResult';
import type {Target} from '@/survey/stakeout/target';

import type {Measurement} from '../hooks/useSaveStakedPoint';
import {useSaveStakedPoint} from '../hooks/useSaveStakedPoint';

interface StakeoutActionsProps {
  projectId: string;
  job: StakeoutJob;
  target: Target;
  preferences: StakeoutPreferences;
}

export function StakeoutActions({
  projectId,
  job,
  target,
  preferences,
}: StakeoutActionsProps) {
  const {t} = useTranslation('stakeout');
  const navigation = useNavigation();
  const {formatLength, formatAccuracy} = useUnits();
  const isNarrow = useIsNarrow();

  const {blockedReason, recordPosition} = usePositionCapture(projectId);
  // Without a position, the guidance names the cause.
  const hasFreshPosition = useAtomValue(hasFreshPositionAtom);
  const saving = useSaveStakedPoint(projectId, job, preferences);
  const [measurement, setMeasurement] = useState<Measurement | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isAveraging, setIsAveraging] = useState(false);

  // The position is already measured, so the pole may move while the question is open.
  const saveOrConfirm = (measured: MeasuredPosition) => {
    const guidance = computeGuidance(
      target,
      toGroundPosition(measured.position, measured.observation),
    );
    if (guidance.distanceM <= preferences.toleranceM) {
      saving.mutate({target, measured, guidance});
    } else {
      setMeasurement({target, measured, guidance});
      setIsConfirming(true);
    }
  };
  const measurePoint = () => {
    const measured = recordPosition();
    if (measured) {
      saveOrConfirm(measured);
    }
  };
  const openOffset = () =>
    navigation.navigate('Offset', {
      projectId,
      base:
        target.kind === 'point'
          ? {name: formatTargetName(target), position: target.position}
          : undefined,
    });

  return (
    <View className="gap-1.5">
      {blockedReason !== null && hasFreshPosition && (
        <Text
          maxFontSizeMultiplier={1.4}
          className="text-center font-semibold text-small text-warning">
          {blockedReason}
        </Text>
      )}
      <View className="flex-row gap-2">
        {isNarrow ? (
          <IconButton
            variant="outlined"
            className="h-auto"
            icon={MoveUpRight}
            label={t('offset')}
            onPress={openOffset}
          />
        ) : (
          <Button
            variant="secondary"
            className="max-w-[34%] px-3"
            label={t('offset')}
            onPress={openOffset}
          />
        )}
        <IconButton
          variant="outlined"
          className="h-auto"
          icon={Timer}
          label={t('average')}
          isDisabled={blockedReason !== null}
          onPress={() => setIsAveraging(true)}
        />
        <Button
          variant="capture"
          className="flex-1 px-2"
          icon={isNarrow ? undefined : MapPinCheck}
          label={t('save')}
          isDisabled={blockedReason !== null}
          isBusy={saving.isPending}
          onPress={measurePoint}
        />
      </View>
      <AveragingSheet
        projectId={projectId}
        isVisible={isAveraging}
        onClose={() => setIsAveraging(false)}
        onComplete={saveOrConfirm}
      />
      {measurement && (
        <ConfirmSheet
          isVisible={isConfirming}
          onClose={() => setIsConfirming(false)}
          title={t('outside.title')}
          message={t('outside.message', {
            distance: formatLength(measurement.guidance.distanceM),
            tolerance: formatAccuracy(preferences.toleranceM),
          })}
          confirmLabel={t('outside.confirm')}
          onConfirm={() => saving.mutate(measurement)}
        />
      )}
    </View>
  );
}
