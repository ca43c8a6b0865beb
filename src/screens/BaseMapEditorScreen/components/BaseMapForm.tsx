import {useMutation} from '@tanstack/react-query';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {
  getEnteredLogin,
  ServerAddressFields,
} from '@/components/fields/ServerAddressFields';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {useRuntime} from '@/hooks/useRuntime';
import {describeError} from '@/locales/translateMessage';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import {saveBaseMap} from '@/tiles/editBaseMaps';
import {findTemplateProblem, getHost} from '@/tiles/urls';

import type {BaseMapValues, EditedBaseMap} from '../hooks/useEditedBaseMap';
import {BaseMapDetailFields} from './BaseMapDetailFields';
import {TestTile} from './TestTile';

const EXAMPLE_ADDRESS = 'https://tiles.example.com/{z}/{x}/{y}.png';

interface BaseMapFormProps extends EditedBaseMap {
  title: string;
  projectId: string;
}

function describeTemplateProblem(address: string): string | undefined {
  const problem = findTemplateProblem(address);
  return problem ? describeError(problem) : undefined;
}

export function BaseMapForm({
  title,
  projectId,
  existing,
  initialValues,
}: BaseMapFormProps) {
  const {t} = useTranslation(['baseMaps', 'common']);
  const runtime = useRuntime();
  const isLandscape = useIsLandscape();

  const form = useForm({defaultValues: initialValues, mode: 'onTouched'});
  const {isDirty, dirtyFields} = form.formState;
  const {
    mutate: save,
    isPending,
    isSuccess,
  } = useMutation({
    mutationFn: (values: BaseMapValues) =>
      saveBaseMap(
        runtime,
        projectId,
        {
          name: values.name.trim() || getHost(values.address),
          urlTemplate: values.address,
          attribution: values.attribution.trim(),
          maxZoom: values.maxZoom,
          login: getEnteredLogin(values),
        },
        existing,
      ),
  });

  useLeaveScreen(isSuccess);

  return (
    <FormProvider {...form}>
      <ScreenLayout
        title={title}
        aside={<TestTile projectId={projectId} isAside />}
        footer={
          <Button
            label={t('common:actions.save')}
            isBusy={isPending}
            onPress={form.handleSubmit(values => save(values))}
          />
        }>
        <ServerAddressFields
          label={t('editor.address')}
          hint={t('editor.addressHint')}
          placeholder={EXAMPLE_ADDRESS}
          findProblem={describeTemplateProblem}>
          {existing && dirtyFields.address && (
            <Notice
              tone="info"
              className="mx-5 mt-4"
              message={t('editor.keepsDownloads')}
            />
          )}
          {!isLandscape && <TestTile projectId={projectId} />}
        </ServerAddressFields>
        <BaseMapDetailFields />
        <DiscardChangesSheet hasChanges={isDirty && !isSuccess} />
      </ScreenLayout>
    </FormProvider>
  );
}
