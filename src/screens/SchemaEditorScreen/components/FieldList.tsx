import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/buttons/IconButton';
import {LockedLayerNotice} from '@/components/features/LockedLayerNotice';
import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {FIELD_TYPE_ICONS} from '@/constants/fieldTypeIcons';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';
import {updateFields} from '@/survey/forms/editSchema';

import {FormSources} from './FormSources';

interface FieldListProps {
  layer: Layer;
  fields: AttributeField[];
  onOpenField: (field: AttributeField) => void;
}

export function FieldList({layer, fields, onOpenField}: FieldListProps) {
  const {t} = useTranslation('schema');
  const {mutate: swapWithNext} = useStoredMutation(
    (transaction, index: number) =>
      updateFields(transaction, layer.id, current => [
        ...current.slice(0, index),
        current[index + 1],
        current[index],
        ...current.slice(index + 2),
      ]),
  );
  const describeField = (field: AttributeField) =>
    [
      t(`types.${field.type}`),
      field.isRequired && t('required'),
      field.keepsLastValue && t('keepsLastValue'),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      {layer.isLocked && <LockedLayerNotice className="mx-5 my-2" />}
      {fields.length === 0 && !layer.isLocked && (
        <Notice
          className="mx-5 mt-2"
          tone="info"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {fields.map((field, index) => (
        <Row
          key={field.key}
          icon={FIELD_TYPE_ICONS[field.type]}
          label={field.name}
          description={describeField(field)}
          onPress={layer.isLocked ? undefined : () => onOpenField(field)}
          accessory={
            !layer.isLocked && (
              <>
                <IconButton
                  icon={ArrowUp}
                  label={t('moveUp', {name: field.name})}
                  isDisabled={index === 0}
                  onPress={() => swapWithNext(index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('moveDown', {name: field.name})}
                  isDisabled={index === fields.length - 1}
                  onPress={() => swapWithNext(index)}
                />
              </>
            )
          }
        />
      ))}
      {!layer.isLocked && (
        <FormSources layer={layer} isCollapsed={fields.length > 0} />
      )}
    </>
  );
}
