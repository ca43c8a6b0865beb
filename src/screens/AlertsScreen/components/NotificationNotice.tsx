import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {usePermission} from '@/hooks/usePermission';

export function NotificationNotice() {
  const {t} = useTranslation('alerts');
  const {status, requestOrOpenSettings} = usePermission('notifications');
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Notice
      className="mx-5 my-2"
      tone="warning"
      message={t('notificationsOff')}
      action={{label: t('allowNotifications'), onPress: requestOrOpenSettings}}
    />
  );
}
