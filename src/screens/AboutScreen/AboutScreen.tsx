import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {BottomSheet} from '@/modals/BottomSheet';

import {AboutHeader} from './components/AboutHeader';

interface LicensedPackage {
  name: string;
  license: string;
  text: string;
}

export function AboutScreen() {
  const {t} = useTranslation('about');
  // Required here so that the licence texts are not loaded at start-up.
  const packages: LicensedPackage[] = require('@/assets/licenses.json');
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <ScreenLayout title={t('title')} isScrollable={false}>
      <FlashList
        data={packages}
        keyExtractor={item => item.name}
        ListHeaderComponent={AboutHeader}
        renderItem={({item}) => (
          <Row
            label={item.name}
            description={item.license}
            onPress={() => setOpenPackage(item)}
          />
        )}
      />
      <BottomSheet
        isVisible={openPackage !== null}
        onClose={() => setOpenPackage(null)}
        title={openPackage?.name ?? ''}>
        <Text className="px-5 text-small">{openPackage?.text}</Text>
      </BottomSheet>
    </ScreenLayout>
  );
}
