import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {Notice} from '@/components/feedback/Notice';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useSetting} from '@/hooks/useSetting';
import {describeError} from '@/locales/translateMessage';
import {STORED_FORECAST_SETTING} from '@/weather/storedForecast';

import {useForecastRefresh} from '../hooks/useForecastRefresh';
import {CurrentConditions} from './CurrentConditions';
import {DistantForecastNotice} from './DistantForecastNotice';
import {HourlyForecast} from './HourlyForecast';

export function ForecastContent({url}: {url: string}) {
  const {t} = useTranslation(['weather', 'common']);
  const isTablet = useIsTablet();
  const isSideBySide = useIsLandscape() && !isTablet;
  const {value: forecast, isLoaded} = useSetting(STORED_FORECAST_SETTING);
  const refresh = useForecastRefresh(url);
  if (!forecast) {
    return refresh.isError && isLoaded ? (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('unavailable')}
        message={describeError(refresh.error)}
        action={{
          label: t('common:actions.retry'),
          icon: RotateCw,
          onPress: refresh.mutate,
        }}
      />
    ) : (
      <ListSkeleton />
    );
  }
  const refreshButton = (
    <Button
      variant="secondary"
      icon={RotateCw}
      label={t('refresh')}
      isBusy={refresh.isPending}
      onPress={refresh.mutate}
    />
  );
  return (
    <ScrollView
      contentContainerClassName={mergeClassNames(
        'grow gap-4 px-5 pb-3',
        isSideBySide && 'flex-row',
      )}>
      <View className={mergeClassNames('gap-3', isSideBySide && 'w-[42%]')}>
        {refresh.isError && (
          <Notice
            tone="warning"
            title={t('showingStored')}
            message={describeError(refresh.error)}
          />
        )}
        <DistantForecastNotice forecast={forecast} />
        <CurrentConditions forecast={forecast} />
        {isSideBySide && refreshButton}
      </View>
      <View className="flex-1 justify-between gap-4">
        <HourlyForecast hours={forecast.hourly} />
        {!isSideBySide && refreshButton}
      </View>
    </ScrollView>
  );
}
