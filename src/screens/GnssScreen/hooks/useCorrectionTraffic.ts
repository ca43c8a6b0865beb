import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useNow} from '@/hooks/useNow';
import {useRuntime} from '@/hooks/useRuntime';

interface TrafficReadout {
  /** Bytes per second, formatted without the "/s". */
  rate: string;
  /** Since the caster last sent data; null before it has. */
  ageS: number | null;
}

/** Updates once a second. */
export function useCorrectionTraffic(): TrafficReadout {
  const {gnss} = useRuntime();
  const {formatByteCount} = useLocaleFormat();
  const now = useNow(1000);
  const traffic = gnss.corrections.getTraffic();
  return {
    rate: formatByteCount(traffic?.bytesPerSecond ?? 0),
    ageS: traffic?.latestTimestamp
      ? Math.max(Math.round((now - traffic.latestTimestamp) / 1000), 0)
      : null,
  };
}
