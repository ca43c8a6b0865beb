import Globe from 'lucide-react-native/icons/globe';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import type {ServerAddressValues} from '@/components/fields/ServerAddressFields';
import {
  getEnteredLogin,
  ServerAddressFields,
} from '@/components/fields/ServerAddressFields';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useRuntime} from '@/hooks/useRuntime';
import {useTask} from '@/hooks/useTask';
import {describeError} from '@/locales/translateMessage';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import {createCredentials} from '@/tiles/credentials';
import type {MapServer} from '@/tiles/services/connectServer';
import {connectServer} from '@/tiles/services/connectServer';

const EXAMPLE_ADDRESS = 'https://maps.example.com/wms';

export function AddressStep({
  onConnected,
}: {
  onConnected: (server: MapServer) => void;
}) {
  const {t} = useTranslation(['baseMaps', 'layers', 'common']);
  const {http} = useRuntime().services;
  const {handleSubmit, formState} = useFormContext<ServerAddressValues>();
  const connection = useTask(
    (values: ServerAddressValues, {signal}) => {
      const credentials = createCredentials(
        getEnteredLogin(values),
        values.address,
      );
      return connectServer({http, credentials, signal}, values.address);
    },
    {onSuccess: onConnected},
  );
  return (
    <ScreenLayout
      title={t('server.title')}
      aside={
        <SummaryCard
          isAside
          icon={Globe}
          title={t('layers:kinds.wms')}
          details={[t('layers:addServerHint')]}
        />
      }
      footer={
        <>
          {connection.isPending && (
            <Button
              variant="text"
              label={t('common:actions.cancel')}
              onPress={connection.cancel}
            />
          )}
          <Button
            label={t('server.connect')}
            isBusy={connection.isPending}
            onPress={handleSubmit(values => connection.mutate(values))}
          />
        </>
      }>
      <ServerAddressFields
        label={t('server.address')}
        hint={t('server.addressHint')}
        placeholder={EXAMPLE_ADDRESS}>
        {connection.failure && (
          <Notice
            tone="danger"
            className="mx-5 mt-4"
            message={describeError(connection.failure)}
          />
        )}
      </ServerAddressFields>
      <DiscardChangesSheet hasChanges={formState.isDirty} />
    </ScreenLayout>
  );
}
