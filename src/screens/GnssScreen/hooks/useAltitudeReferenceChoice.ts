import {useTranslation} from 'react-i18next';

import type {Option} from '@/components/fields/Option';
import {updateReceiver} from '@/database/receivers';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {AltitudeReference, Receiver} from '@/models/receiver';

const REFERENCES = ['seaLevel', 'ellipsoidal'] as const;

interface AltitudeReferenceChoice {
  label: string;
  options: Option<AltitudeReference>[];
  value: AltitudeReference | null;
  onChange: (reference: AltitudeReference) => void;
}

export function useAltitudeReferenceChoice(
  receiver: Receiver | null,
): AltitudeReferenceChoice {
  const {t} = useTranslation('gnss');
  const {mutate} = useStoredMutation(
    async (transaction, altitudeReference: AltitudeReference) =>
      receiver && updateReceiver(transaction, receiver.id, {altitudeReference}),
  );
  return {
    label: t('heights.reference'),
    options: REFERENCES.map(value => ({
      value,
      label: t(`heights.references.${value}`),
    })),
    value: receiver?.altitudeReference ?? null,
    onChange: mutate,
  };
}
