import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {TextField} from '@/components/fields/TextField';
import {createCustomSystem} from '@/geodesy/customSystem';
import {describeError} from '@/locales/translateMessage';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {CoordinateSystem} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import {DefinitionTest} from '../components/DefinitionTest';

const EXAMPLE_DEFINITION =
  '+proj=tmerc +lon_0=15 +k=0.9996 +x_0=500000 +datum=WGS84';
const MAX_NAME_LENGTH = 80;
const MAX_DEFINITION_LENGTH = 1000;

interface CustomSystemSheetProps extends SheetProps {
  initialSystem: CoordinateSystem | null;
  position: Position | null;
  onSave: (system: CoordinateSystem) => void;
}

/** Keeps the typed text when it is closed without saving. */
export function CustomSystemSheet({
  initialSystem,
  position,
  onSave,
  ...sheetProps
}: CustomSystemSheetProps) {
  const {t} = useTranslation(['coordinates', 'common']);
  const [testedSystem, setTestedSystem] = useState<CoordinateSystem | null>(
    null,
  );
  const {control, handleSubmit, setError} = useForm({
    values: {
      name: initialSystem?.name ?? '',
      definition: initialSystem?.definition ?? '',
    },
  });
  const submitSystem = (onValid: (system: CoordinateSystem) => void) =>
    handleSubmit(({name, definition}) => {
      Keyboard.dismiss();
      const systemName = name.trim() || t('custom.title');
      try {
        onValid(
          definition === initialSystem?.definition
            ? {...initialSystem, name: systemName}
            : createCustomSystem(systemName, definition),
        );
      } catch (error) {
        setError('definition', {message: describeError(error)});
      }
    });
  const saveSystem = submitSystem(system => {
    onSave(system);
    sheetProps.onClose();
  });
  return (
    <BottomSheet
      {...sheetProps}
      title={t('custom.title')}
      footer={
        <ButtonRow>
          <Button
            className="grow"
            variant="secondary"
            label={t('custom.test')}
            onPress={submitSystem(setTestedSystem)}
          />
          <Button
            className="grow"
            label={t('common:actions.save')}
            onPress={saveSystem}
          />
        </ButtonRow>
      }>
      <View className="gap-3 px-5">
        <Controller
          control={control}
          name="name"
          render={({field}) => (
            <TextField
              label={t('custom.name')}
              maxLength={MAX_NAME_LENGTH}
              value={field.value}
              onChangeText={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="definition"
          render={({field, fieldState}) => (
            <TextField
              label={t('custom.definition')}
              isRequired
              multiline
              autoCapitalize="none"
              autoCorrect={false}
              placeholder={EXAMPLE_DEFINITION}
              maxLength={MAX_DEFINITION_LENGTH}
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={text => {
                field.onChange(text);
                setTestedSystem(null);
              }}
            />
          )}
        />
        {testedSystem && (
          <DefinitionTest system={testedSystem} position={position} />
        )}
      </View>
    </BottomSheet>
  );
}
