import type {Transaction} from '@/database/AppDatabase';
import {editFeaturesInBulk} from '@/database/features/editFeaturesInBulk';
import {listAnsweredKeys} from '@/database/features/fieldValues';
import {listLayerFields} from '@/database/schemas';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';
import type {TaskOptions} from '@/models/task';

import {createField, hasSameName, updateFields} from './editSchema';

/** Heights keep their meaning only between layers with the same height reference. */
export function canMoveFeatures(source: Layer, target: Layer): boolean {
  return (
    target.id !== source.id &&
    !target.isLocked &&
    (target.kind === source.kind || target.kind === 'mixed') &&
    target.heightReference === source.heightReference
  );
}

/** Finds the field of the same name and type. Otherwise creates one, numbered if its name is taken. */
function findOrCreateField(
  targetFields: AttributeField[],
  field: AttributeField,
): AttributeField {
  for (let number = 1; ; number++) {
    const name = number === 1 ? field.name : `${field.name} ${number}`;
    const namesake = targetFields.find(other => hasSameName(other.name, name));
    if (!namesake) {
      return createField({
        ...field,
        name,
        isRequired: false,
        defaultValue: null,
      });
    }
    if (namesake.type === field.type) {
      return namesake;
    }
  }
}

/** Values follow their field's name. The target's form gains the fields it lacks, so no value is lost. */
export async function moveFeaturesToLayer(
  transaction: Transaction,
  featureIds: string[],
  source: Layer,
  target: Layer,
  options?: TaskOptions,
): Promise<void> {
  const answeredKeys = await listAnsweredKeys(transaction, featureIds);
  const sourceFields = await listLayerFields(transaction, source);
  const targetKeys = new Map<string, string>();
  await updateFields(transaction, target.id, fields => {
    const targetFields = new Set(fields);
    for (const field of sourceFields) {
      if (answeredKeys.includes(field.key)) {
        const takenKeys = [...targetKeys.values()];
        const targetField = findOrCreateField(
          [...targetFields].filter(({key}) => !takenKeys.includes(key)),
          field,
        );
        targetFields.add(targetField);
        targetKeys.set(field.key, targetField.key);
      }
    }
    return [...targetFields];
  });
  await editFeaturesInBulk(
    transaction,
    featureIds,
    {
      layerId: target.id,
      mapAttributes: attributes =>
        Object.fromEntries(
          [...targetKeys]
            .filter(([key]) => attributes[key] !== undefined)
            .map(([key, targetKey]) => [targetKey, attributes[key]]),
        ),
    },
    options,
  );
}
