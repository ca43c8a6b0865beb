import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {compassStatusAtom} from '@/atoms/compass';
import {livePositionAtom} from '@/atoms/livePosition';
import {ToastHost} from '@/components/feedback/ToastHost';
import {SquareFrame} from '@/components/layout/SquareFrame';
import {mergeClassNames} from '@/components/mergeClassNames';
import {CompassNotice} from '@/components/position/CompassNotice';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {isNearTarget} from '@/survey/stakeout/approach';
import {classifyArrival, computeGuidance} from '@/survey/stakeout/guidance';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';
import type {Target} from '@/survey/stakeout/target';

import {useApproachSignal} from '../hooks/useApproachSignal';
import {Bullseye} from './Bullseye';
import {DirectionArrow} from './DirectionArrow';
import {DistanceReadout} from './DistanceReadout';
import {GuidanceTiles} from './GuidanceTiles';

interface LiveGuidanceProps {
  target: Target;
  preferences: StakeoutPreferences;
  onEditHeight: () => void;
  /** The parts that a new fix does not render again. */
  stepper: ReactNode;
  fixBadge: ReactNode;
  map: ReactNode;
  actions: ReactNode;
}

export function LiveGuidance({
  target,
  preferences,
  onEditHeight,
  stepper,
  fixBadge,
  map,
  actions,
}: LiveGuidanceProps) {
  const isLandscape = useIsLandscape();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();
  const position = useAtomValue(livePositionAtom);
  const compassStatus = useAtomValue(compassStatusAtom);
  const {toleranceM} = preferences;
  const fix = position?.isStale ? null : position;
  const guidance = fix && computeGuidance(target, fix);
  const arrival = guidance
    ? classifyArrival(guidance.distanceM, fix.horizontalAccuracyM, toleranceM)
    : 'away';
  const isNear = guidance && isNearTarget(guidance.distanceM, toleranceM);
  const isForwardRight = preferences.directions === 'forwardRight';
  const usesCompass = isForwardRight || (guidance !== null && !isNear);
  useApproachSignal(
    guidance?.distanceM ?? null,
    arrival === 'onTarget',
    preferences,
  );

  const status = <View className="flex-row justify-center">{fixBadge}</View>;
  const readout = (
    <DistanceReadout
      guidance={guidance}
      arrival={arrival}
      toleranceM={toleranceM}
    />
  );
  const diagram = (
    <SquareFrame>
      {isNear ? (
        <Bullseye
          guidance={guidance}
          accuracyM={fix.horizontalAccuracyM}
          toleranceM={toleranceM}
          isOnTarget={arrival === 'onTarget'}
          followsCompass={isForwardRight}
        />
      ) : (
        <DirectionArrow bearingDeg={guidance?.bearingDeg ?? null} />
      )}
    </SquareFrame>
  );
  const details = (
    <>
      {usesCompass && compassStatus !== 'working' && <CompassNotice />}
      <GuidanceTiles
        target={target}
        guidance={guidance}
        followsCompass={isForwardRight}
        onEditHeight={onEditHeight}
      />
      {stepper}
    </>
  );

  // Both layouts keep `actions` at one place in the tree, so that turning the phone does not end an average.
  return (
    <View
      className={mergeClassNames(
        'flex-1',
        isLandscape ? 'flex-row' : 'w-full max-w-2xl self-center',
      )}>
      {isLandscape && (
        <View className="flex-1 pb-3 ps-5">
          {readout}
          {diagram}
        </View>
      )}
      <View
        className={isLandscape ? 'w-[45%] min-w-[384px] max-w-lg' : 'flex-1'}>
        <ScrollView contentContainerClassName="grow justify-end gap-2 px-5">
          {isLandscape && isTablet && map}
          {status}
          {!isLandscape && readout}
          {!isLandscape && (
            <View className="min-h-24 flex-1">
              {diagram}
              {isFocused && (
                <View
                  pointerEvents="box-none"
                  className="absolute -inset-x-4 inset-y-0">
                  <ToastHost isAtBottom />
                </View>
              )}
            </View>
          )}
          {details}
        </ScrollView>
        <View className="px-5 pb-3 pt-2">{actions}</View>
      </View>
    </View>
  );
}
