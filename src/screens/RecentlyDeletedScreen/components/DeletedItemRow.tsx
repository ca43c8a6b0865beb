import dayjs from 'dayjs';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Row} from '@/components/rows/Row';
import type {DeletedItem} from '@/database/recentlyDeleted';
import {
  restoreDeletedItem,
  RETENTION_DAY_COUNT,
} from '@/database/recentlyDeleted';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';

export function DeletedItemRow({item}: {item: DeletedItem}) {
  const {t} = useTranslation(['archive', 'common']);
  const {showToast} = useToast();
  const name =
    item.featureCount > 1
      ? t('common:featureCount', {count: item.featureCount})
      : item.name || t('common:unnamedFeature');
  const restoration = useStoredMutation(
    transaction => restoreDeletedItem(transaction, item),
    () => showToast(t('deleted.restored', {name})),
  );
  const remainingDayCount = Math.max(
    0,
    RETENTION_DAY_COUNT - dayjs().diff(item.deletedAt, 'day'),
  );
  return (
    <Row
      icon={item.type === 'layer' ? Layers : MapPin}
      label={name}
      description={`${item.layerName ?? t('merge.types.layer')} · ${t('deleted.daysLeft', {count: remainingDayCount})}`}
      accessory={
        <Button
          variant="text"
          label={t('deleted.restore')}
          isBusy={restoration.isPending}
          onPress={restoration.mutate}
        />
      }
    />
  );
}
