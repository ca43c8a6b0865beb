import {useEffect, useEffectEvent, useState} from 'react';
import {z} from 'zod';

import {heightSourceAtom} from '@/atoms/gnss';
import type {Setting} from '@/database/settings';
import type {AveragingSummary} from '@/gnss/averaging/PositionAverager';
import {
  MIN_SAMPLE_COUNT,
  PositionAverager,
} from '@/gnss/averaging/PositionAverager';
import type {MeasuredPosition} from '@/models/observation';

import {useKeepScreenAwake} from './useKeepScreenAwake';
import {useProject} from './useProject';
import {useRuntime} from './useRuntime';
import {useSetting} from './useSetting';

const UPDATE_INTERVAL_MS = 250;

const stopRuleSchema = z.object({
  mode: z.enum(['count', 'time', 'manual']),
  sampleCount: z.number().int().min(MIN_SAMPLE_COUNT),
  durationS: z.number().positive(),
});

export type StopRule = z.infer<typeof stopRuleSchema>;

const STOP_RULE: Setting<StopRule> = {
  name: 'averagingStopRule',
  schema: stopRuleSchema,
  defaultValue: {mode: 'count', sampleCount: 30, durationS: 60},
};

interface Progress extends AveragingSummary {
  elapsedMs: number;
}

const NO_PROGRESS: Progress = {
  mean: null,
  excludedCount: 0,
  offsets: [],
  elapsedMs: 0,
};

type Phase = 'idle' | 'running' | 'finished';

export interface Averaging extends Progress {
  projectId: string;
  phase: Phase;
  /** The mean, once it has enough samples. */
  result: MeasuredPosition | null;
  stopRule: StopRule;
  setStopRule(rule: StopRule): void;
  start(): void;
  finish(): void;
  reset(): void;
}

function isStopRuleMet(rule: StopRule, sampleCount: number, elapsedMs: number) {
  return rule.mode === 'count'
    ? sampleCount >= rule.sampleCount
    : rule.mode === 'time' &&
        sampleCount >= MIN_SAMPLE_COUNT &&
        elapsedMs >= rule.durationS * 1000;
}

/** Collects samples from `start` until the stop rule is met or `finish` is called. */
export function useAveraging(projectId: string): Averaging {
  const {gnss, store, services} = useRuntime();
  const {data: project} = useProject(projectId);
  const {value: stopRule, setValue: setStopRule} = useSetting(STOP_RULE);
  const [averager, setAverager] = useState<PositionAverager | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const [progress, setProgress] = useState(NO_PROGRESS);
  const shouldStop = useEffectEvent((sampleCount: number, elapsedMs: number) =>
    isStopRuleMet(stopRule, sampleCount, elapsedMs),
  );

  useEffect(() => {
    if (!averager || isFinished) {
      return;
    }
    const startTimestamp = Date.now();
    const getElapsedMs = () => Date.now() - startTimestamp;
    const showProgress = () =>
      setProgress({...averager.summarize(), elapsedMs: getElapsedMs()});
    const timer = setInterval(showProgress, UPDATE_INTERVAL_MS);
    const unsubscribe = gnss.subscribe(sample => {
      if (store.get(heightSourceAtom) !== 'unknown') {
        averager.add(sample);
      }
      if (shouldStop(averager.sampleCount, getElapsedMs())) {
        stopSampling();
        showProgress();
        setIsFinished(true);
        services.feedback.vibrate('record');
      }
    });
    const stopSampling = () => {
      clearInterval(timer);
      unsubscribe();
    };
    return stopSampling;
  }, [averager, isFinished, gnss, store, services]);

  useKeepScreenAwake(averager !== null);

  const restartWith = (nextAverager: PositionAverager | null) => {
    setAverager(nextAverager);
    setIsFinished(false);
    setProgress(NO_PROGRESS);
  };
  const runningPhase = isFinished ? 'finished' : 'running';
  const sampleCount = progress.mean?.observation.sampleCount ?? 0;
  return {
    ...progress,
    projectId,
    phase: averager ? runningPhase : 'idle',
    result: sampleCount >= MIN_SAMPLE_COUNT ? progress.mean : null,
    stopRule,
    setStopRule,
    start: () => restartWith(project ? new PositionAverager(project) : null),
    finish: () => setIsFinished(true),
    reset: () => restartWith(null),
  };
}
