import {useMutation} from '@tanstack/react-query';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {TcpAddressFields} from '@/components/fields/TcpAddressFields';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {deleteNtripProfile, saveNtripProfile} from '@/gnss/ntrip/storeProfile';
import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {useRuntime} from '@/hooks/useRuntime';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';

import type {ProfileValues} from '../profileValues';
import {parseProfileValues} from '../profileValues';
import {LoginFields} from './LoginFields';
import {MountpointField} from './MountpointField';
import {StreamOptionRows} from './StreamOptionRows';

interface ProfileFormProps {
  profileId: string | undefined;
  initialValues: ProfileValues;
}

export function ProfileForm({profileId, initialValues}: ProfileFormProps) {
  const {t} = useTranslation(['gnss', 'common']);

  const runtime = useRuntime();
  const form = useForm({defaultValues: initialValues});
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const saving = useMutation({
    mutationFn: (values: ProfileValues) =>
      saveNtripProfile(runtime, parseProfileValues(values), profileId),
  });
  const deletion = useMutation({
    mutationFn: (id: string) => deleteNtripProfile(runtime, id),
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;

  useLeaveScreen(isFinished);

  return (
    <ScreenLayout
      title={t('ntrip.profileTitle')}
      aside={
        <SummaryCard
          isAside
          icon={RadioTower}
          title={t('ntrip.corrections')}
          details={[t('ntrip.emptyMessage')]}
        />
      }
      footer={
        <Button
          label={profileId ? t('common:actions.save') : t('receiver.connect')}
          isBusy={saving.isPending}
          onPress={form.handleSubmit(values => saving.mutate(values))}
        />
      }>
      <FormProvider {...form}>
        <View className="gap-4 px-5 py-2">
          <TcpAddressFields />
          <LoginFields />
          <MountpointField />
        </View>
        <StreamOptionRows />
      </FormProvider>
      {profileId !== undefined && (
        <>
          <Button
            className="mx-5 mt-4"
            variant="dangerText"
            label={t('ntrip.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            isVisible={isConfirmingDeletion}
            onClose={() => setIsConfirmingDeletion(false)}
            title={t('ntrip.delete')}
            message={t('ntrip.deleteMessage')}
            confirmLabel={t('common:actions.delete')}
            isDestructive
            onConfirm={() => deletion.mutate(profileId)}
          />
        </>
      )}
      <DiscardChangesSheet hasChanges={form.formState.isDirty && !isFinished} />
    </ScreenLayout>
  );
}
