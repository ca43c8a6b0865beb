import {useAtomValue} from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {livePositionAtom} from '@/atoms/livePosition';
import {IconButton} from '@/components/buttons/IconButton';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {colors} from '@/constants/theme';
import {alertTable} from '@/database/alerts';
import type {WithFeature} from '@/database/features/attachFeatures';
import {findNearestPoint} from '@/geodesy/measurement';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useUnits} from '@/hooks/useUnits';
import type {Alert} from '@/models/alert';

interface AlertRowProps {
  alert: WithFeature<Alert>;
  onEdit: () => void;
}

export function AlertRow({alert, onEdit}: AlertRowProps) {
  const {t} = useTranslation(['alerts', 'common']);
  const {formatLength} = useUnits();
  const position = useAtomValue(livePositionAtom);
  const switching = useStoredMutation((transaction, isActive: boolean) =>
    alertTable.update(transaction, alert.id, {isActive}),
  );
  const {geometry} = alert.feature;
  const name = alert.feature.name || t('common:unnamedFeature');
  const radius = formatLength(alert.radiusM, alert.radiusM % 1 === 0 ? 0 : 1);
  const nearest =
    geometry && position && !position.isStale
      ? findNearestPoint(geometry, [position.lon, position.lat])
      : null;
  return (
    <SwitchRow
      icon={alert.isActive ? Bell : BellOff}
      label={name}
      description={
        nearest
          ? t('withinAndAway', {
              radius,
              distance: formatLength(nearest.distanceM, 0),
            })
          : t('within', {radius})
      }
      isOn={alert.isActive}
      onChange={switching.mutate}
      accessory={
        <IconButton
          icon={Pencil}
          color={colors.secondary}
          label={t('edit', {name})}
          onPress={onEdit}
        />
      }
    />
  );
}
