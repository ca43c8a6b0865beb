import {useTranslation} from 'react-i18next';

import {Text} from '@/components/Text';

/** Takes the place of a searched list's rows. */
export function NoMatches({query}: {query: string}) {
  const {t} = useTranslation();
  return (
    <Text className="p-5 text-center text-secondary">
      {t('noMatches', {query})}
    </Text>
  );
}
