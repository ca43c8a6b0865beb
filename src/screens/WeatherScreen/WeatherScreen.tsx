import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {EmptyState} from '@/components/feedback/EmptyState';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useSetting} from '@/hooks/useSetting';
import {FORECAST_URL_SETTING} from '@/weather/storedForecast';

import {ForecastContent} from './components/ForecastContent';
import {ForecastServerSheet} from './modals/ForecastServerSheet';

export interface WeatherScreenParams {
  projectId: string;
}

export function WeatherScreen() {
  const {t} = useTranslation('weather');
  const {value: url, isLoaded} = useSetting(FORECAST_URL_SETTING);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = () => setIsSheetVisible(true);
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      isFullWidth
      actions={
        url !== null && (
          <IconButton
            icon={Server}
            label={t('server.title')}
            onPress={openSheet}
          />
        )
      }>
      {url !== null && <ForecastContent url={url} />}
      {url === null && isLoaded && (
        <EmptyState
          icon={CloudSun}
          title={t('server.emptyTitle')}
          message={t('server.emptyMessage')}
          action={{label: t('server.add'), icon: Plus, onPress: openSheet}}
        />
      )}
      <ForecastServerSheet
        url={url}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScreenLayout>
  );
}
