import {useIsFocused} from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {TargetMap} from '@/components/features/TargetMap';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {FixBadge} from '@/components/position/FixBadge';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import {useKeepScreenAwake} from '@/hooks/useKeepScreenAwake';
import {useSetting} from '@/hooks/useSetting';
import type {StakeoutJob} from '@/hooks/useStakeoutJob';
import {useWatchHeading} from '@/hooks/useWatchHeading';
import {STAKEOUT_PREFERENCES_SETTING} from '@/survey/stakeout/preferences';
import type {Target} from '@/survey/stakeout/target';
import {applyTargetHeight} from '@/survey/stakeout/target';

import {useNearestFirstTarget} from '../hooks/useNearestFirstTarget';
import {OptionsSheet} from '../modals/OptionsSheet';
import {TargetHeightSheet} from '../modals/TargetHeightSheet';
import {LineModeControl} from './LineModeControl';
import {LiveGuidance} from './LiveGuidance';
import {StakeoutActions} from './StakeoutActions';
import {TargetStepper} from './TargetStepper';

interface ActiveStakeoutProps {
  projectId: string;
  job: StakeoutJob;
  designTarget: Target;
}

export function ActiveStakeout({
  projectId,
  job,
  designTarget,
}: ActiveStakeoutProps) {
  const {t} = useTranslation('stakeout');
  const {value: preferences, setValue: setPreferences} = useSetting(
    STAKEOUT_PREFERENCES_SETTING,
  );
  const [openSheet, setOpenSheet] = useState<'options' | 'height' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const typedHeight = job.session.heights[designTarget.key];
  const target = useMemo(
    () => applyTargetHeight(designTarget, typedHeight),
    [designTarget, typedHeight],
  );

  const isShortWindow = useIsShortWindow();
  const {hasSound} = preferences;
  useNearestFirstTarget(projectId, job, preferences.order);
  useWatchHeading();
  useKeepScreenAwake(useIsFocused());
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      isFullWidth
      actions={
        <>
          <IconButton
            icon={hasSound ? Volume2 : VolumeX}
            label={hasSound ? t('options.mute') : t('options.unmute')}
            onPress={() =>
              setPreferences({...preferences, hasSound: !hasSound})
            }
          />
          <IconButton
            icon={SlidersHorizontal}
            label={t('options.title')}
            onPress={() => setOpenSheet('options')}
          />
        </>
      }>
      <LiveGuidance
        target={target}
        preferences={preferences}
        onEditHeight={() => setOpenSheet('height')}
        stepper={
          <>
            {!isShortWindow && (
              <LineModeControl
                projectId={projectId}
                source={job.session.source}
              />
            )}
            <TargetStepper
              projectId={projectId}
              job={job}
              target={designTarget}
              order={preferences.order}
            />
          </>
        }
        map={<TargetMap projectId={projectId} job={job} />}
        fixBadge={<FixBadge projectId={projectId} />}
        actions={
          <StakeoutActions
            projectId={projectId}
            job={job}
            target={target}
            preferences={preferences}
          />
        }
      />
      <OptionsSheet
        projectId={projectId}
        source={job.session.source}
        isVisible={openSheet === 'options'}
        onClose={closeSheet}
      />
      <TargetHeightSheet
        projectId={projectId}
        designTarget={designTarget}
        typedHeight={typedHeight}
        isVisible={openSheet === 'height'}
        onClose={closeSheet}
      />
    </ScreenLayout>
  );
}
