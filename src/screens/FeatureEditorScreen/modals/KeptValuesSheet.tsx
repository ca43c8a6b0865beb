import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/rows/SwitchRow';
import {Text} from '@/components/Text';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {SheetProps} from '@/modals/BottomSheet';
import {BottomSheet} from '@/modals/BottomSheet';
import type {AttributeField} from '@/models/attributeSchema';
import {updateFields} from '@/survey/forms/editSchema';

interface KeptValuesSheetProps extends SheetProps {
  layerId: string;
  fields: AttributeField[];
}

export function KeptValuesSheet({
  layerId,
  fields,
  ...sheetProps
}: KeptValuesSheetProps) {
  const {t} = useTranslation('schema');
  const {mutate: toggleField} = useStoredMutation((transaction, key: string) =>
    updateFields(transaction, layerId, current =>
      current.map(field =>
        field.key === key
          ? {...field, keepsLastValue: !field.keepsLastValue}
          : field,
      ),
    ),
  );
  return (
    <BottomSheet {...sheetProps} title={t('keepsLastValue')}>
      <Text className="px-5 pb-2 text-secondary">
        {t('keepsLastValueHint')}
      </Text>
      {fields.map(field => (
        <SwitchRow
          key={field.key}
          label={field.name}
          isOn={field.keepsLastValue}
          onChange={() => toggleField(field.key)}
        />
      ))}
    </BottomSheet>
  );
}
