import {useEffect, useRef} from 'react';

import {useIsScreenActive} from '@/hooks/useIsScreenActive';
import {useRuntime} from '@/hooks/useRuntime';
import {computePulseIntervalMs} from '@/survey/stakeout/approach';
import type {StakeoutPreferences} from '@/survey/stakeout/preferences';

/** Ticks faster as the distance shrinks, and chimes once on reaching the target. Null is no position. */
export function useApproachSignal(
  distanceM: number | null,
  isOnTarget: boolean,
  {toleranceM, hasSound, hasVibration}: StakeoutPreferences,
): void {
  const {sound, feedback} = useRuntime().services;
  const isScreenActive = useIsScreenActive();
  const lastTickTimeRef = useRef(0);
  const intervalMs =
    isScreenActive && !isOnTarget && distanceM !== null
      ? computePulseIntervalMs(distanceM, toleranceM)
      : null;

  useEffect(() => {
    if (intervalMs === null) {
      return;
    }
    const emitTick = () => {
      lastTickTimeRef.current = Date.now();
      if (hasSound) {
        sound.play('tick');
      }
      if (hasVibration) {
        feedback.vibrate('tick');
      }
      timer = setTimeout(emitTick, intervalMs);
    };
    // Counted from the last tick, because each fix changes the interval and restarts this timer.
    let timer = setTimeout(
      emitTick,
      Math.max(lastTickTimeRef.current + intervalMs - Date.now(), 0),
    );
    return () => clearTimeout(timer);
  }, [intervalMs, hasSound, hasVibration, sound, feedback]);

  useEffect(() => {
    if (isScreenActive && isOnTarget && hasSound) {
      sound.play('onTarget');
    }
    if (isScreenActive && isOnTarget && hasVibration) {
      feedback.vibrate('record');
    }
  }, [isScreenActive, isOnTarget, hasSound, hasVibration, sound, feedback]);
}
