import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  fixStateAtom,
  latestFixAtom,
  receiverStatusAtom,
  satellitesAtom,
} from '@/atoms/gnss';
import {mergeClassNames} from '@/components/mergeClassNames';
import {FIX_STATE_STYLES} from '@/components/position/fixStateStyles';
import {Text} from '@/components/Text';
import {NO_VALUE} from '@/constants/app';
import {colors} from '@/constants/theme';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import type {Receiver} from '@/models/receiver';

export function StatusCard({receiver}: {receiver: Receiver | null}) {
  const {t} = useTranslation('gnss');
  const {formatNumber} = useLocaleFormat();
  const {formatAccuracy} = useUnits();
  const isShortWindow = useIsShortWindow();
  const state = useAtomValue(fixStateAtom);
  const latestFix = useAtomValue(latestFixAtom);
  const linkPhase = useAtomValue(receiverStatusAtom)?.phase;
  const inViewCount = useAtomValue(satellitesAtom).length;
  const {icon: Icon, color} = FIX_STATE_STYLES[state];
  const fix = latestFix?.quality === 'none' ? null : latestFix;
  const formatSatellites = (usedCount: number) =>
    inViewCount >= usedCount
      ? `${formatNumber(usedCount)} / ${formatNumber(inViewCount)}`
      : formatNumber(usedCount);
  const figures = [
    {
      label: t('status.horizontal'),
      value: fix?.horizontalAccuracyM,
      format: formatAccuracy,
    },
    {
      label: t('status.vertical'),
      value: fix?.verticalAccuracyM,
      format: formatAccuracy,
    },
    {label: t('hdop'), value: fix?.hdop, format: formatNumber},
    {
      label: t('status.satellites'),
      value: fix?.satsUsed,
      format: formatSatellites,
    },
  ].map(({label, value = null, format}) => ({
    label,
    text: value === null ? NO_VALUE : format(value),
  }));
  const correctionAgeS = fix?.correctionAgeS ?? null;
  const detail =
    correctionAgeS === null
      ? linkPhase && t(`link.${linkPhase}`)
      : t('status.correctionAge', {value: Math.round(correctionAgeS)});
  return (
    <View
      className="gap-2 rounded-card px-4 py-3"
      style={{backgroundColor: color}}>
      <View className="min-h-10 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink flex-row items-center gap-2">
          <Icon size={26} color={colors.white} />
          <Text
            role="heading"
            maxFontSizeMultiplier={1.4}
            className="shrink font-bold text-title text-white">
            {t(`states.${state}`)}
          </Text>
        </View>
        <View className="shrink">
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="font-medium text-small text-white">
            {receiver
              ? `${receiver.name} · ${t(`receiver.transports.${receiver.transport}`)}`
              : t('receiver.phone')}
          </Text>
          {detail !== undefined && (
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-medium text-small text-white">
              {detail}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {figures.map(({label, text}) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}>
            <Text
              maxFontSizeMultiplier={1.4}
              className="font-medium text-caption text-white">
              {label}
            </Text>
            <Text
              maxFontSizeMultiplier={1.15}
              className={mergeClassNames(
                'font-bold text-white',
                isShortWindow ? 'text-button' : 'text-header',
              )}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
