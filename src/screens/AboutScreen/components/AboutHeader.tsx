import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BrandMark} from '@/components/BrandMark';
import {Row} from '@/components/Row';
import {SectionHeader} from '@/components/SectionHeader';
import {Text} from '@/components/Text';
import {APP_VERSION} from '@/constants/app';

export function AboutHeader() {
  const {t} = useTranslation(['about', 'common']);
  return (
    <>
      <View className="items-center gap-1 px-5 pt-4">
        <View className="mb-2 h-20 w-20 items-center justify-center overflow-hidden rounded-sheet bg-brand">
          <BrandMark size={112} />
        </View>
        <Text className="font-bold text-title">{t('common:appName')}</Text>
        <Text className="text-secondary">
          {t('version', {version: APP_VERSION})}
        </Text>
        <Text className="mt-2 text-center text-secondary">{t('privacy')}</Text>
      </View>
      <SectionHeader title={t('data')} />
      <Row label="Natural Earth" description={t('credits.outline')} />
      <Row
        label="EPSG Geodetic Parameter Dataset © IOGP"
        description={t('credits.catalogue')}
      />
      <Row label="EGM96, NGA" description={t('credits.geoid')} />
      <Row
        label="WMM2025, NOAA NCEI, BGS"
        description={t('credits.magnetic')}
      />
      <SectionHeader title={t('licences')} />
    </>
  );
}
