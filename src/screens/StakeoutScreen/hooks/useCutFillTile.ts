import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Guidance} from '@/survey/stakeout/guidance';
import type {Target} from '@/survey/stakeout/target';

import type {TileContent} from '../components/Tile';

export function useCutFillTile(
  target: Target,
  guidance: Guidance | null,
): TileContent {
  const {t} = useTranslation('stakeout');
  const {formatHeight} = useUnits();
  const cutFillM = guidance?.cutFillM ?? null;
  if (cutFillM !== null) {
    return {
      icon: cutFillM < 0 ? ArrowDownToLine : ArrowUpFromLine,
      label: cutFillM < 0 ? t('cut') : t('fill'),
      value: formatHeight(Math.abs(cutFillM)),
    };
  }
  const designPosition =
    guidance?.designPosition ??
    (target.kind === 'point' ? target.position : target.positions[0]);
  const hasDesignHeight =
    designPosition.length > 2 && target.heightReference !== 'unknown';
  const missingGroundText = guidance ? t('height.noGround') : undefined;
  return {
    icon: MoveVertical,
    label: t('cutFill'),
    value: null,
    placeholder: hasDesignHeight ? missingGroundText : t('height.set'),
  };
}
