import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsShortWindow} from '@/hooks/useIsShortWindow';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import type {BasePoint} from '@/survey/offsets/offsetForm';
import {createOffsetFormValues} from '@/survey/offsets/offsetForm';

import {useOffsetActions} from '../hooks/useOffsetActions';
import {useOffsetSolution} from '../hooks/useOffsetSolution';
import {OffsetFields} from './OffsetFields';
import {OffsetPreview} from './OffsetPreview';

interface OffsetFormProps {
  projectId: string;
  /** The candidates for the first base, which starts as the first of them. */
  initialBases: BasePoint[];
}

export function OffsetForm({projectId, initialBases}: OffsetFormProps) {
  const {t} = useTranslation('stakeout');
  const isLandscape = useIsLandscape();
  const previewHeightClassName = useIsShortWindow() ? 'h-48' : 'h-64';
  const {control, handleSubmit, watch} = useForm({
    mode: 'onTouched',
    defaultValues: createOffsetFormValues(initialBases.at(0) ?? null),
  });
  const values = watch();
  const solution = useOffsetSolution(projectId, values);
  const {createPoint, stakeOutPoint, isFinished} = useOffsetActions(
    projectId,
    solution,
  );
  const hasMeasurements = [values.first, values.second].some(
    ({distance, bearing}) => distance !== '' || bearing !== '',
  );

  const preview = (
    <OffsetPreview
      projectId={projectId}
      solution={solution}
      className={isLandscape ? 'flex-1' : previewHeightClassName}
    />
  );
  const actions = (
    <ButtonRow>
      <Button
        className="grow"
        variant="secondary"
        label={t('offsets.stakeOut')}
        onPress={handleSubmit(stakeOutPoint)}
      />
      <Button
        className="grow"
        label={t('offsets.create')}
        onPress={handleSubmit(createPoint)}
      />
    </ButtonRow>
  );
  return (
    <ScreenLayout
      title={t('offsets.title')}
      isScrollable={false}
      isFullWidth={isLandscape}
      footer={isLandscape ? undefined : actions}>
      <View className={mergeClassNames('flex-1', isLandscape && 'flex-row')}>
        <View className="flex-1">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5">
            {!isLandscape && preview}
            <OffsetFields
              projectId={projectId}
              control={control}
              initialBases={initialBases}
            />
          </ScrollView>
        </View>
        {isLandscape && (
          <View className="flex-1 gap-2 pb-3 pe-5">
            {preview}
            {actions}
          </View>
        )}
      </View>
      <DiscardChangesSheet hasChanges={hasMeasurements && !isFinished} />
    </ScreenLayout>
  );
}
