import {useMutation} from '@tanstack/react-query';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {LoginFields} from '@/components/fields/LoginFields';
import {useRuntime} from '@/hooks/useRuntime';
import type {TileSource} from '@/models/tileSource';
import type {Login} from '@/tiles/credentials';
import {createCredentials, NO_LOGIN} from '@/tiles/credentials';
import {getSourceUrl} from '@/tiles/urls';

interface SourceLoginFormProps {
  source: TileSource;
  onSaved: () => void;
}

export function SourceLoginForm({source, onSaved}: SourceLoginFormProps) {
  const {t} = useTranslation();
  const {tiles} = useRuntime();
  const form = useForm({defaultValues: NO_LOGIN});
  const url = getSourceUrl(source.definition);
  const saving = useMutation({
    mutationFn: (login: Login) =>
      tiles.setCredentials(
        source.id,
        url ? createCredentials(login, url) : null,
      ),
    onSuccess: onSaved,
  });
  return (
    <FormProvider {...form}>
      <LoginFields />
      <Button
        label={t('actions.save')}
        isBusy={saving.isPending}
        isDisabled={!form.formState.isDirty}
        onPress={form.handleSubmit(login => saving.mutate(login))}
      />
    </FormProvider>
  );
}
