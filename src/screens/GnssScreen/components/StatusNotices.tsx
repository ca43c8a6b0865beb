import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {fixStateAtom, heightSourceAtom, receiverStatusAtom} from '@/atoms/gnss';
import {Notice} from '@/components/feedback/Notice';
import {useProjectGeoid} from '@/hooks/useProjectGeoid';
import {useRuntime} from '@/hooks/useRuntime';

import {PermissionNotice} from './PermissionNotice';
import {RetryNotice} from './RetryNotice';

interface StatusNoticesProps {
  projectId: string;
  onChooseReference: () => void;
}

/** Whatever keeps the receiver from giving a usable position, each with its remedy. */
export function StatusNotices({
  projectId,
  onChooseReference,
}: StatusNoticesProps) {
  const {t} = useTranslation('gnss');
  const {gnss} = useRuntime();
  const state = useAtomValue(fixStateAtom);
  const link = useAtomValue(receiverStatusAtom);
  const heightSource = useAtomValue(heightSourceAtom);
  const geoid = useProjectGeoid(projectId);

  const retryNow = () => gnss.retryReceiverNow();
  return (
    <>
      {state === 'locationDenied' && (
        <PermissionNotice
          name="location"
          message={t('blocked.locationDenied')}
          onAnswered={() => gnss.refresh()}
        />
      )}
      {(state === 'locationOff' ||
        (state === 'noData' && link?.phase === 'connected')) && (
        <Notice tone="warning" message={t(`blocked.${state}`)} />
      )}
      {link?.phase === 'waiting' &&
        (link.failure === 'bluetoothDenied' ? (
          <PermissionNotice
            name="bluetooth"
            message={t('failures.bluetoothDenied')}
            onAnswered={retryNow}
          />
        ) : (
          <RetryNotice
            cause={t(`failures.${link.failure}`)}
            retryTimestamp={link.retryTimestamp}
            onRetry={retryNow}
          />
        ))}
      {heightSource === 'unknown' && (
        <Notice
          tone="warning"
          message={t('heights.referenceQuestion')}
          action={{
            label: t('heights.chooseReference'),
            onPress: onChooseReference,
          }}
        />
      )}
      {geoid && heightSource === 'gridNotApplied' && (
        <Notice
          tone="warning"
          message={t('geoid.notApplied', {name: geoid.name})}
        />
      )}
    </>
  );
}
