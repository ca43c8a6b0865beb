import {useMutation} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useEffect, useState} from 'react';

import {useRuntime} from '@/hooks/useRuntime';
import {shareTextFile} from '@/runtime/shareTextFile';

const VISIBLE_LINE_COUNT = 60;
const UPDATE_INTERVAL_MS = 500;

export interface NmeaLogView {
  /** Newest first. */
  lines: string[];
  isPaused: boolean;
  togglePause(): void;
  isSaving: boolean;
  /** Shares the whole log, as it was when paused. */
  save(): void;
}

export function useNmeaLog(isVisible: boolean): NmeaLogView {
  const {gnss, services} = useRuntime();
  const [lines, setLines] = useState<string[]>([]);
  const [pausedLog, setPausedLog] = useState<string[] | null>(null);

  useEffect(() => {
    if (!isVisible || pausedLog) {
      return;
    }
    const showLatest = () =>
      setLines(gnss.log.listLatest(VISIBLE_LINE_COUNT).reverse());
    const timer = setInterval(showLatest, UPDATE_INTERVAL_MS);
    showLatest();
    return () => clearInterval(timer);
  }, [gnss, isVisible, pausedLog]);

  const saving = useMutation({
    mutationFn: () =>
      shareTextFile(services, {
        name: `gnss-${dayjs().format('YYYYMMDD-HHmmss')}.nmea`,
        mimeType: 'text/plain',
        text: `${(pausedLog ?? gnss.log.listLatest()).join('\r\n')}\r\n`,
      }),
  });

  return {
    lines,
    isPaused: pausedLog !== null,
    togglePause: () => setPausedLog(pausedLog ? null : gnss.log.listLatest()),
    isSaving: saving.isPending,
    save: saving.mutate,
  };
}
