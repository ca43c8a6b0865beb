import ScrollText from 'lucide-react-native/icons/scroll-text';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Text} from '@/components/Text';
import {LEFT_TO_RIGHT_STYLE} from '@/constants/theme';
import type {Receiver} from '@/models/receiver';

import {NoDetailsState} from './NoDetailsState';

interface LogTabProps {
  lines: string[];
  receiver: Receiver | null;
}

export function LogTab({lines, receiver}: LogTabProps) {
  const {t} = useTranslation('gnss');
  if (lines.length === 0) {
    return (
      <NoDetailsState
        receiver={receiver}
        icon={ScrollText}
        title={t('log.emptyTitle')}
        message={t('log.emptyMessage')}
      />
    );
  }
  return (
    <View
      className="mx-5 mt-4 rounded-card bg-page"
      style={LEFT_TO_RIGHT_STYLE}>
      <ScrollView horizontal contentContainerClassName="p-3">
        <Text
          selectable
          maxFontSizeMultiplier={1.4}
          className="font-medium text-caption leading-5">
          {lines.join('\n')}
        </Text>
      </ScrollView>
    </View>
  );
}
