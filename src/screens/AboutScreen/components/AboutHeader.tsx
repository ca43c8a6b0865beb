import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {BrandMark} from '@/components/BrandMark';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {Text} from '@/components/Text';
import {APP_VERSION} from '@/constants/app';

const DATA_CREDITS = [
  {name: 'Natural Earth', use: 'outline'},
  {name: 'EPSG Geodetic Parameter Dataset © IOGP', use: 'catalogue'},
  {name: 'EGM96, NGA', use: 'geoid'},
  {name: 'WMM2025, NOAA NCEI, BGS', use: 'magnetic'},
] as const;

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
      {DATA_CREDITS.map(({name, use}) => (
        <Row key={use} label={name} description={t(`credits.${use}`)} />
      ))}
      <SectionHeader title={t('licences')} />
    </>
  );
}
