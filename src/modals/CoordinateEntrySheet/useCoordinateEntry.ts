import {useEffect, useEffectEvent, useState} from 'react';
import type {Control} from 'react-hook-form';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {livePositionAtom} from '@/atoms/livePosition';
import type {EntryTexts} from '@/geodesy/coordinateEntry';
import {
  formatEntryTexts,
  listEntryFields,
  parseEntryTexts,
} from '@/geodesy/coordinateEntry';
import {formatUtmZone, getUtmZone} from '@/geodesy/utm';
import {useLengthText} from '@/hooks/useLengthText';
import {useRuntime} from '@/hooks/useRuntime';
import type {CoordinateDisplay} from '@/models/coordinateSystem';
import type {Position} from '@/models/geometry';

export type EntryValues = EntryTexts & {height: string};

interface CoordinateEntryOptions {
  isVisible: boolean;
  projectDisplay: CoordinateDisplay;
  initialPosition?: Position | null;
  onValid: (position: Position) => void;
}

interface CoordinateEntry {
  control: Control<EntryValues>;
  display: CoordinateDisplay;
  /** Carries what was typed over to the new format. */
  changeDisplay: (display: CoordinateDisplay) => void;
  submit: () => void;
}

export function useCoordinateEntry({
  isVisible,
  projectDisplay,
  initialPosition,
  onValid,
}: CoordinateEntryOptions): CoordinateEntry {
  const {t} = useTranslation('coordinates');
  const {store} = useRuntime();
  const {formatLengthText, parseLengthText} = useLengthText();
  const {control, handleSubmit, getValues, reset, setError} =
    useForm<EntryValues>({defaultValues: {height: ''}});
  const [shown, setShown] = useState<{
    display: CoordinateDisplay;
    position: Position | null;
  }>({
    display: projectDisplay,
    position: null,
  });
  const {display} = shown;
  const initialHeightText =
    initialPosition?.[2] === undefined
      ? ''
      : formatLengthText(initialPosition[2]);

  const showPosition = (
    position: Position | null,
    nextDisplay: CoordinateDisplay,
    height: string,
  ) => {
    const livePosition = store.get(livePositionAtom);
    const zone = livePosition
      ? formatUtmZone(getUtmZone([livePosition.lon, livePosition.lat]))
      : '';
    setShown({display: nextDisplay, position});
    reset({
      ...(position ? formatEntryTexts(position, nextDisplay) : {zone}),
      height,
    });
  };
  const showInitialPosition = useEffectEvent(() =>
    showPosition(initialPosition ?? null, projectDisplay, initialHeightText),
  );
  useEffect(() => {
    if (isVisible) {
      showInitialPosition();
    }
  }, [isVisible]);

  // Untouched fields keep the exact position, which their text has rounded.
  const readPosition = (values: EntryValues) => {
    const shownTexts =
      shown.position && formatEntryTexts(shown.position, display);
    const isUntouched = listEntryFields(display).every(
      field => values[field] && values[field] === shownTexts?.[field],
    );
    return isUntouched ? shown.position : parseEntryTexts(values, display);
  };
  const readHeight = (text: string) => {
    if (text === initialHeightText) {
      return initialPosition?.slice(2) ?? [];
    }
    const heightM = parseLengthText(text);
    return heightM === null ? [] : [heightM];
  };

  return {
    control,
    display,
    changeDisplay: nextDisplay =>
      showPosition(readPosition(getValues()), nextDisplay, getValues('height')),
    submit: handleSubmit(values => {
      const position = readPosition(values);
      if (position) {
        onValid([position[0], position[1], ...readHeight(values.height)]);
      } else {
        setError(listEntryFields(display).slice(-1)[0], {
          message: t('entry.outsideRange'),
        });
      }
    }),
  };
}
