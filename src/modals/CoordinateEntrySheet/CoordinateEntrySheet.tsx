import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {LengthField} from '@/components/fields/LengthField';
import {OptionRow} from '@/components/rows/OptionRow';
import {listEntryFields} from '@/geodesy/coordinateEntry';
import {LENGTH_LABELS} from '@/geodesy/createUnitFormat';
import {getLinearUnit} from '@/geodesy/systemProperties';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {WORLDWIDE_FORMATS} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

import type {SheetProps} from '../BottomSheet';
import {BottomSheet} from '../BottomSheet';
import {useActionAfterClose} from '../useActionAfterClose';
import {CoordinateField} from './CoordinateField';
import {useCoordinateEntry} from './useCoordinateEntry';

/** Two fields share a row in a wide sheet. */
const FIELD_CLASS_NAME = 'grow basis-52';

interface CoordinateEntrySheetProps extends SheetProps {
  projectId: string;
  title: string;
  submitLabel?: string;
  initialPosition?: Position | null;
  /** Runs after the sheet has closed. The position has a height, in metres, only if one was entered. */
  onSubmit: (position: Position) => void;
}

/** Takes a position typed in the project's system or any worldwide format. Keep it mounted while it closes. */
export function CoordinateEntrySheet({
  projectId,
  submitLabel,
  initialPosition,
  onSubmit,
  ...sheetProps
}: CoordinateEntrySheetProps) {
  const {t} = useTranslation(['coordinates', 'common']);

  const {display: projectDisplay, systemName} = useCoordinateFormat(projectId);
  const {closeThenRun, onClosed} = useActionAfterClose(sheetProps.onClose);
  const {control, display, changeDisplay, submit} = useCoordinateEntry({
    isVisible: sheetProps.isVisible,
    projectDisplay,
    initialPosition,
    onValid: position => closeThenRun(() => onSubmit(position)),
  });
  const gridUnit =
    display.format === 'grid' ? getLinearUnit(display.system) : 'metre';
  const formatOptions = [
    ...(projectDisplay.format === 'grid'
      ? [{value: 'grid' as const, label: systemName}]
      : []),
    ...WORLDWIDE_FORMATS.map(format => ({
      value: format,
      label: t(`formats.${format}`),
    })),
  ];
  return (
    <BottomSheet
      {...sheetProps}
      onClosed={onClosed}
      footer={
        <Button
          label={submitLabel ?? t('common:actions.done')}
          onPress={submit}
        />
      }>
      <OptionRow
        label={t('entry.format')}
        options={formatOptions}
        value={display.format}
        onChange={format =>
          changeDisplay(format === 'grid' ? projectDisplay : {format})
        }
      />
      <View className="flex-row flex-wrap gap-3 px-5 pt-3">
        {listEntryFields(display).map(name => (
          <CoordinateField
            key={name}
            control={control}
            name={name}
            className={FIELD_CLASS_NAME}
            unitLabel={gridUnit ? LENGTH_LABELS[gridUnit] : undefined}
          />
        ))}
        <LengthField
          control={control}
          name="height"
          className={FIELD_CLASS_NAME}
          label={t('entry.height')}
          isOptional
          errorMessage={t('entry.invalidNumber')}
        />
      </View>
    </BottomSheet>
  );
}
