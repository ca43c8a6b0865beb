import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {fixStateAtom, latestFixAtom} from '@/atoms/gnss';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Text} from '@/components/Text';
import {colors, shadows} from '@/constants/theme';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';

import {FIX_STATE_STYLES} from './fixStateStyles';

interface FixBadgeProps {
  projectId: string;
  className?: string;
}

/** The live fix: quality, accuracy, HDOP and satellite count. It opens the GNSS screen. */
export function FixBadge({projectId, className}: FixBadgeProps) {
  const {t} = useTranslation('gnss');
  const navigation = useNavigation();
  const {formatNumber} = useLocaleFormat();
  const {formatAccuracy} = useUnits();
  const state = useAtomValue(fixStateAtom);
  const fix = useAtomValue(latestFixAtom);
  const {icon: Icon, color} = FIX_STATE_STYLES[state];
  const {horizontalAccuracyM, hdop, satsUsed} =
    fix && fix.quality !== 'none'
      ? fix
      : {horizontalAccuracyM: null, hdop: null, satsUsed: null};
  const title =
    horizontalAccuracyM === null
      ? t(`states.${state}`)
      : `${t(`states.${state}`)} ±${formatAccuracy(horizontalAccuracyM)}`;
  const details = [
    hdop !== null && `${t('hdop')} ${formatNumber(hdop)}`,
    satsUsed !== null && t('satelliteCount', {count: satsUsed}),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={t('openStatus', {status: `${title} ${details}`.trim()})}
      onPress={() => navigation.navigate('Gnss', {projectId})}
      style={[shadows.floating, {backgroundColor: color}]}
      className={mergeClassNames(
        'min-h-12 max-w-full shrink flex-row items-center gap-2 rounded-3xl px-4 py-1 active:opacity-80',
        className,
      )}>
      <Icon size={20} color={colors.white} />
      <View className="shrink flex-row flex-wrap gap-x-2">
        <Text
          maxFontSizeMultiplier={1.4}
          className="font-bold text-small text-white">
          {title}
        </Text>
        {details !== '' && (
          <Text
            maxFontSizeMultiplier={1.4}
            className="font-medium text-small text-white">
            {details}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
