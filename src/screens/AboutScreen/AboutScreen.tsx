import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {BottomSheet} from '@/modals/BottomSheet';
import {useItemSheet} from '@/modals/useItemSheet';

import {AboutHeader} from './components/AboutHeader';
import {AppIdentity} from './components/AppIdentity';

interface LicensedPackage {
  name: string;
  license: string;
  text: string;
}

export function AboutScreen() {
  const {t} = useTranslation('about');
  // Required here so that the licence texts are not loaded at start-up.
  const packages: LicensedPackage[] = require('@/assets/licenses.json');
  const {itemId, openSheet, sheetProps} = useItemSheet();
  const openPackage = packages.find(({name}) => name === itemId);
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      aside={
        <ScrollView contentContainerClassName="grow">
          <AppIdentity />
        </ScrollView>
      }>
      <FlashList
        data={packages}
        keyExtractor={item => item.name}
        ListHeaderComponent={AboutHeader}
        renderItem={({item}) => (
          <Row
            label={item.name}
            description={item.license}
            onPress={() => openSheet(item.name)}
          />
        )}
      />
      <BottomSheet {...sheetProps} title={openPackage?.name ?? ''}>
        <Text className="px-5 text-small">{openPackage?.text}</Text>
      </BottomSheet>
    </ScreenLayout>
  );
}
