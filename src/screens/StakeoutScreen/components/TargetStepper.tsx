import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {ChevronBack, ChevronForward} from '@/components/directionalIcons';
import {Text} from '@/components/Text';
import {colors} from '@/constants/theme';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useUnits} from '@/hooks/useUnits';
import {formatTargetName} from '@/survey/stakeout/formatTargetName';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import type {Target} from '@/survey/stakeout/target';

import {useTargetStepping} from '../hooks/useTargetStepping';

interface TargetStepperProps {
  projectId: string;
  job: StakeoutJob;
  target: Target;
  order: StakeoutPreferences['order'];
}

export function TargetStepper({
  projectId,
  job,
  target,
  order,
}: TargetStepperProps) {
  const {t} = useTranslation('stakeout');
  const navigation = useNavigation();
  const {formatLength} = useUnits();
  const {describePosition} = useCoordinateFormat(projectId);
  const stepTarget = useTargetStepping(projectId, job, target, order);
  const {targets, stakedKeys, results} = job;
  const name = formatTargetName(target);

  const describeProgress = () => {
    if (target.kind === 'line') {
      return t('lineProgress', {
        length: formatLength(target.chainagesM[target.chainagesM.length - 1]),
        staked: results.filter(
          ({designFeatureId, chainageM}) =>
            designFeatureId === target.featureId && chainageM !== null,
        ).length,
      });
    }
    return target.featureId === null
      ? describePosition(target.position).text
      : t('progress', {
          index: targets.indexOf(target) + 1,
          total: targets.length,
          staked: stakedKeys.size,
        });
  };

  return (
    <View className="flex-row items-center overflow-hidden rounded-card border border-outline">
      {targets.length > 1 && (
        <IconButton
          className="h-14 w-14 rounded-none"
          icon={ChevronBack}
          label={t('previous')}
          onPress={() => stepTarget(-1)}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('list.title')}
        accessibilityHint={name}
        className="min-h-14 flex-1 items-center justify-center px-2 py-1 active:bg-page"
        onPress={() => navigation.navigate('StakeoutList', {projectId})}>
        <View className="max-w-full flex-row items-center gap-1.5">
          {stakedKeys.has(target.key) && (
            <CircleCheck size={18} color={colors.success} />
          )}
          <Text
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}
            className="shrink font-semibold text-button">
            {name}
          </Text>
        </View>
        <Text
          maxFontSizeMultiplier={1.4}
          className="text-center text-small text-secondary">
          {describeProgress()}
        </Text>
      </Pressable>
      {targets.length > 1 && (
        <IconButton
          className="h-14 w-14 rounded-none"
          icon={ChevronForward}
          label={t('next')}
          onPress={() => stepTarget(1)}
        />
      )}
    </View>
  );
}
