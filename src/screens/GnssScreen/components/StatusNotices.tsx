import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {fixStateAtom, heightSourceAtom, receiverStatusAtom} from '@/atoms/gnss';
import {Notice} from '@/components/feedback/Notice';
import {useProjectGeoid} from '@/hooks/useProjectGeoid';
import {useRuntime} from '@/hooks/useRuntime';
import {OptionSheet} from '@/modals/OptionSheet';
import type {Receiver} from '@/models/receiver';

import {useAltitudeReferenceChoice} from '../hooks/useAltitudeReferenceChoice';
import {PermissionNotice} from './PermissionNotice';
import {RetryNotice} from './RetryNotice';

interface StatusNoticesProps {
  projectId: string;
  receiver: Receiver | null;
}

/** Whatever keeps the receiver from giving a usable position, each with its remedy. */
export function StatusNotices({projectId, receiver}: StatusNoticesProps) {
  const {t} = useTranslation('gnss');
  const {gnss} = useRuntime();
  const state = useAtomValue(fixStateAtom);
  const link = useAtomValue(receiverStatusAtom);
  const heightSource = useAtomValue(heightSourceAtom);
  const geoid = useProjectGeoid(projectId);
  const reference = useAltitudeReferenceChoice(receiver);
  const [isAskingReference, setIsAskingReference] = useState(false);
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
          <RetryNotice {...link} onRetry={retryNow} />
        ))}
      {heightSource === 'unknown' && (
        <Notice
          tone="warning"
          message={t('heights.referenceQuestion')}
          action={{
            label: t('heights.chooseReference'),
            onPress: () => setIsAskingReference(true),
          }}
        />
      )}
      {geoid && heightSource === 'gridNotApplied' && (
        <Notice
          tone="warning"
          message={t('geoid.notApplied', {name: geoid.name})}
        />
      )}
      <OptionSheet
        isVisible={isAskingReference}
        onClose={() => setIsAskingReference(false)}
        title={reference.label}
        options={reference.options}
        value={reference.value}
        onSelect={reference.onChange}
      />
    </>
  );
}
