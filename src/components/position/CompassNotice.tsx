import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {compassStatusAtom} from '@/atoms/compass';
import {Notice} from '@/components/feedback/Notice';

/** Says why the heading cannot be trusted, and nothing while the compass works. */
export function CompassNotice() {
  const {t} = useTranslation('compass');
  const status = useAtomValue(compassStatusAtom);
  if (status === 'working') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
    />
  );
}
