import dayjs from 'dayjs';
import type {TFunction} from 'i18next';
import i18next from 'i18next';
import {useTranslation} from 'react-i18next';

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];
const DAYS_PER_WEEK = 7;
const MS_PER_MINUTE = 60_000;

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
  // A formatter keeps the time zone of its creation, so this one is given the local day as a UTC day.
  const dateFormat = new Intl.DateTimeFormat(language, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const formatDate = (time: number) =>
    dateFormat.format(
      time - new Date(time).getTimezoneOffset() * MS_PER_MINUTE,
    );
  const percentFormat = new Intl.NumberFormat(language, {style: 'percent'});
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
    formatPercent: fraction => percentFormat.format(fraction),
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

// Constructing an Intl formatter is slow on Hermes, so all components share them.
const formatsByLanguage = new Map<string, LocaleFormat>();

function getLocaleFormat(language: string): LocaleFormat {
  const format =
    formatsByLanguage.get(language) ??
    createLocaleFormat(language, i18next.getFixedT(language));
  formatsByLanguage.set(language, format);
  return format;
}

export function useLocaleFormat(): LocaleFormat {
  return getLocaleFormat(useTranslation().i18n.language);
}
