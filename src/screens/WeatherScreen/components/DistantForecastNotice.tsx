import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {livePositionAtom} from '@/atoms/livePosition';
import {Notice} from '@/components/feedback/Notice';
import {computeDistanceM} from '@/geodesy/measurement';
import {useUnits} from '@/hooks/useUnits';
import type {StoredForecast} from '@/weather/storedForecast';

const MAX_LOCAL_DISTANCE_M = 10_000;

/** Warns when the stored forecast was fetched somewhere else. */
export function DistantForecastNotice({forecast}: {forecast: StoredForecast}) {
  const {t} = useTranslation('weather');
  const {formatLength} = useUnits();
  const position = useAtomValue(livePositionAtom);
  const distanceM = position
    ? computeDistanceM(
        [position.lon, position.lat],
        [forecast.lon, forecast.lat],
      )
    : 0;
  return distanceM > MAX_LOCAL_DISTANCE_M ? (
    <Notice
      tone="warning"
      message={t('fetchedElsewhere', {distance: formatLength(distanceM)})}
    />
  ) : null;
}
