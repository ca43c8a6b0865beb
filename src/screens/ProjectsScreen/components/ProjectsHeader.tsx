import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {SearchField} from '@/components/fields/SearchField';
import {Text} from '@/components/Text';

interface ProjectsHeaderProps {
  canSearch: boolean;
  /** Null while the search field is closed. */
  searchQuery: string | null;
  onSearch: (searchQuery: string | null) => void;
}

export function ProjectsHeader({
  canSearch,
  searchQuery,
  onSearch,
}: ProjectsHeaderProps) {
  const {t} = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  return (
    <View className="min-h-[68px] flex-row items-center pe-2 ps-5">
      {searchQuery === null ? (
        <>
          <Text
            role="heading"
            maxFontSizeMultiplier={1.4}
            className="flex-1 font-bold text-title">
            {t('title')}
          </Text>
          {canSearch && (
            <IconButton
              icon={Search}
              label={t('search')}
              onPress={() => onSearch('')}
            />
          )}
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings', {})}
          />
        </>
      ) : (
        <>
          <SearchField
            className="flex-1"
            autoFocus
            label={t('search')}
            value={searchQuery}
            onChangeText={onSearch}
          />
          <Button
            variant="text"
            label={t('common:actions.cancel')}
            onPress={() => onSearch(null)}
          />
        </>
      )}
    </View>
  );
}
