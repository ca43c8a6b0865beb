import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {fixStateAtom} from '@/atoms/gnss';
import {Text} from '@/components/Text';

/** Takes the place of the distance while there is no position, and names the cause. */
export function WaitingMessage() {
  const {t} = useTranslation(['stakeout', 'gnss']);
  const state = useAtomValue(fixStateAtom);
  const hasKnownCause =
    state === 'locationDenied' || state === 'locationOff' || state === 'noData';
  return (
    <View className="min-h-[92px] justify-center">
      <Text
        maxFontSizeMultiplier={1.4}
        className="text-center font-bold text-readout">
        {t('waiting')}
      </Text>
      <Text maxFontSizeMultiplier={1.4} className="text-center text-secondary">
        {hasKnownCause ? t(`gnss:blocked.${state}`) : t('waitingHint')}
      </Text>
    </View>
  );
}
