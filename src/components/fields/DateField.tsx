import Calendar from 'lucide-react-native/icons/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {ButtonRow} from '@/components/buttons/ButtonRow';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {BottomSheet} from '@/modals/BottomSheet';
import {toDateText} from '@/survey/forms/attributeText';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

import type {FieldFrameProps} from './FieldFrame';
import {MonthCalendar} from './MonthCalendar';
import {SelectField} from './SelectField';

interface DateFieldProps extends FieldFrameProps {
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange: (value: string | null) => void;
}

export function DateField({value, onChange, ...frameProps}: DateFieldProps) {
  const {t} = useTranslation(['editor', 'common']);
  const format = useLocaleFormat();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectDate = (date: string | null) => {
    setIsSheetVisible(false);
    onChange(date);
  };
  return (
    <>
      <SelectField
        {...frameProps}
        icon={Calendar}
        placeholder={t('choose')}
        valueText={value && formatAttributeValue({type: 'date'}, value, format)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={frameProps.label}
        footer={
          <ButtonRow>
            <Button
              className="grow"
              variant="secondary"
              label={t('common:actions.clear')}
              onPress={() => selectDate(null)}
            />
            <Button
              className="grow"
              label={t('date.today')}
              onPress={() => selectDate(toDateText(Date.now()))}
            />
          </ButtonRow>
        }>
        <MonthCalendar value={value} onSelect={selectDate} />
      </BottomSheet>
    </>
  );
}
