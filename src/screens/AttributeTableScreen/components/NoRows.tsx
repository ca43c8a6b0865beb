import {StackActions, useNavigation} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';

import {EmptyState} from '@/components/feedback/EmptyState';

interface NoRowsProps {
  projectId: string;
  /** Given when a search or filter is what hides the rows. */
  onClearFilters?: () => void;
}

export function NoRows({projectId, onClearFilters}: NoRowsProps) {
  const {t} = useTranslation('table');
  const navigation = useNavigation();
  return onClearFilters ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{label: t('noMatches.action'), onPress: onClearFilters}}
    />
  ) : (
    <EmptyState
      icon={Table}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('empty.action'),
        onPress: () =>
          navigation.dispatch(StackActions.popTo('Map', {projectId})),
      }}
    />
  );
}
