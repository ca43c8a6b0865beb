import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useIsLandscape} from '@/hooks/useIsLandscape';

import {AppIdentity} from './AppIdentity';

const DATA_CREDITS = [
  {name: 'Natural Earth', use: 'outline'},
  {name: 'EPSG Geodetic Parameter Dataset © IOGP', use: 'catalogue'},
  {name: 'EGM96, NGA', use: 'geoid'},
  {name: 'WMM2025, NOAA NCEI, BGS', use: 'magnetic'},
] as const;

export function AboutHeader() {
  const {t} = useTranslation('about');
  const isLandscape = useIsLandscape();
  return (
    <>
      {!isLandscape && <AppIdentity />}
      <SectionHeader title={t('data')} />
      {DATA_CREDITS.map(({name, use}) => (
        <Row key={use} label={name} description={t(`credits.${use}`)} />
      ))}
      <SectionHeader title={t('licences')} />
    </>
  );
}
