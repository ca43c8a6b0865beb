import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/feedback/Notice';
import {usePermission} from '@/hooks/usePermission';

interface PermissionNoticeProps {
  name: 'location' | 'bluetooth';
  message: string;
  /** Called after the prompt has closed. */
  onAnswered: () => void;
}

export function PermissionNotice({
  name,
  message,
  onAnswered,
}: PermissionNoticeProps) {
  const {t} = useTranslation(['gnss', 'common']);
  const {status, requestOrOpenSettings} = usePermission(name);
  return (
    <Notice
      tone="warning"
      message={message}
      action={{
        label:
          status === 'blocked'
            ? t('common:actions.openSettings')
            : t('status.allow'),
        onPress: () => requestOrOpenSettings().then(onAnswered),
      }}
    />
  );
}
