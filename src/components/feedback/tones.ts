import {colors} from '@/constants/theme';

export const TONES = {
  neutral: {background: 'bg-page', color: colors.secondary},
  info: {background: 'bg-brand-tint', color: colors.brand},
  success: {background: 'bg-success-tint', color: colors.success},
  warning: {background: 'bg-warning-tint', color: colors.warning},
  danger: {background: 'bg-danger-tint', color: colors.danger},
};

export type Tone = keyof typeof TONES;
