import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Skeleton} from './Skeleton';

export function ListSkeleton({
  itemClassName = 'h-12',
}: {
  itemClassName?: string;
}) {
  const {t} = useTranslation();
  return (
    <View
      role="progressbar"
      aria-label={t('loading')}
      className="flex-1 gap-3 overflow-hidden px-5 py-3">
      <Skeleton className={itemClassName} />
      <Skeleton className={itemClassName} />
      <Skeleton className={itemClassName} />
    </View>
  );
}
