import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const DAYS_PER_WEEK = 7;

/** Times are Unix milliseconds. */
export interface LocaleFormat {
  /** With `fractionDigitCount`, exactly that many decimals; without, up to 8. */
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatPercent(fraction: number): string;
  formatByteCount(byteCount: number): string;
  formatDate(time: number): string;
  formatTime(time: number): string;
  formatDateTime(time: number): string;
  /** "12 min ago", "Yesterday", or the date after a week. */
  formatAge(time: number): string;
}

function createLocaleFormat(language: string, t: TFunction): LocaleFormat {
  // Constructing an Intl formatter is slow on Hermes.
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();
  const formatNumber = (value: number, fractionDigitCount?: number) => {
    const format =
      numberFormats.get(fractionDigitCount) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigitCount ?? 0,
        maximumFractionDigits: fractionDigitCount ?? 8,
      });
    numberFormats.set(fractionDigitCount, format);
    return format.format(value);
  };
  const formatDate = (time: number) =>
    new Date(time).toLocaleDateString(language, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  const formatTime = (time: number) =>
    new Date(time).toLocaleTimeString(language, {
      hour: '2-digit',
      minute: '2-digit',
    });
  return {
    formatNumber,
    formatDate,
    formatTime,
    formatDateTime: time => `${formatDate(time)}, ${formatTime(time)}`,
    formatPercent: fraction =>
      fraction.toLocaleString(language, {style: 'percent'}),
    formatByteCount(byteCount) {
      const exponent = Math.min(
        Math.floor(Math.log10(Math.max(byteCount, 1)) / 3),
        BYTE_UNITS.length - 1,
      );
      const value = byteCount / 1000 ** exponent;
      return `${formatNumber(value, exponent > 0 && value < 100 ? 1 : 0)} ${BYTE_UNITS[exponent]}`;
    },
    formatAge(time) {
      const minuteCount = dayjs().diff(time, 'minute');
      const dayCount = dayjs()
        .startOf('day')
        .diff(dayjs(time).startOf('day'), 'day');
      if (minuteCount < 60) {
        return minuteCount < 1
          ? t('age.now')
          : t('age.minutes', {count: minuteCount});
      }
      if (dayCount <= 1) {
        return dayCount === 1
          ? t('age.yesterday')
          : t('age.hours', {count: Math.floor(minuteCount / 60)});
      }
      return dayCount < DAYS_PER_WEEK
        ? t('age.days', {count: dayCount})
        : formatDate(time);
    },
  };
}

export function useLocaleFormat(): LocaleFormat {
  const {t, i18n} = useTranslation();
  return useMemo(
    () => createLocaleFormat(i18n.language, t),
    [i18n.language, t],
  );
}
