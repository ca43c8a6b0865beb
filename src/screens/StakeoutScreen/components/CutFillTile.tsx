import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import {useTranslation} from 'react-i18next';

import {useUnits} from '@/hooks/useUnits';
import type {Guidance} from '@/survey/stakeout/guidance';
import type {Target} from '@/survey/stakeout/target';

import {Tile} from './Tile';

interface CutFillTileProps {
  target: Target;
  guidance: Guidance | null;
  onPress: () => void;
}

export function CutFillTile({target, guidance, onPress}: CutFillTileProps) {
  const {t} = useTranslation('stakeout');
  const {formatHeight} = useUnits();
  const action = {hint: t('height.title'), onPress};
  const cutFillM = guidance?.cutFillM ?? null;
  if (cutFillM !== null) {
    return (
      <Tile
        icon={cutFillM < 0 ? ArrowDownToLine : ArrowUpFromLine}
        label={cutFillM < 0 ? t('cut') : t('fill')}
        value={formatHeight(Math.abs(cutFillM))}
        action={action}
      />
    );
  }
  const designPosition =
    guidance?.designPosition ??
    (target.kind === 'point' ? target.position : target.positions[0]);
  const hasDesignHeight =
    designPosition.length > 2 && target.heightReference !== 'unknown';
  return (
    <Tile
      icon={MoveVertical}
      label={t('cutFill')}
      value={null}
      placeholder={hasDesignHeight ? t('height.noGround') : t('height.set')}
      action={action}
    />
  );
}
