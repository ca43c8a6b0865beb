import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';

import {EMPTY_SERVER_ADDRESS} from '@/components/fields/ServerAddressFields';
import type {ScreenProps} from '@/navigation/routes';
import type {MapServer} from '@/tiles/services/connectServer';

import {AddressStep} from './components/AddressStep';
import {LayerStep} from './components/LayerStep';

export interface AddServerScreenParams {
  projectId: string;
}

export function AddServerScreen({route}: ScreenProps<'AddServer'>) {
  const form = useForm({defaultValues: EMPTY_SERVER_ADDRESS});
  const [server, setServer] = useState<MapServer | null>(null);
  return (
    <FormProvider {...form}>
      {server ? (
        <LayerStep
          projectId={route.params.projectId}
          server={server}
          onChangeServer={() => setServer(null)}
        />
      ) : (
        <AddressStep onConnected={setServer} />
      )}
    </FormProvider>
  );
}
