import {useTranslation} from 'react-i18next';
import {match, P} from 'ts-pattern';

import type {MergeSide} from '@/archive/merge/mergeReplicas';
import {DELETION_FIELD} from '@/archive/merge/mergeReplicas';
import type {MergeConflict} from '@/archive/merge/previewMerge';
import type {GeometryFieldValue} from '@/database/fieldCodecs';
import {measureGeometry} from '@/geodesy/measurement';
import {useCoordinateFormat} from '@/hooks/useCoordinateFormat';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {useUnits} from '@/hooks/useUnits';
import type {AttributeField} from '@/models/attributeSchema';
import type {CoordinateDisplay} from '@/models/coordinateSystem';
import {listPositions} from '@/models/geometry';
import type {LayerStyle} from '@/models/layerStyle';
import {formatAttributeValue} from '@/survey/forms/formatAttributeValue';

/** Puts the conflicting field and its two values into the user's words. */
export function useConflictText(
  conflict: MergeConflict,
): Record<MergeSide | 'fieldName', string> {
  const {t} = useTranslation(['archive', 'coordinates', 'schema']);
  const format = useLocaleFormat();
  const units = useUnits();
  const {formatPosition} = useCoordinateFormat(conflict.entity.projectId);
  const {field, attributeField, names} = conflict;

  const describeGeometry = ({geometry}: GeometryFieldValue) => {
    if (!geometry) {
      return t('merge.empty');
    }
    const [position] = listPositions(geometry);
    const {areaM2, lengthM} = measureGeometry(geometry);
    return [
      formatPosition(position),
      position.length > 2 && units.formatHeight(position[2]),
      areaM2 > 0 && units.formatArea(areaM2),
      lengthM > 0 && units.formatLength(lengthM),
    ]
      .filter(Boolean)
      .join(' · ');
  };

  const describeValue = (value: unknown): string =>
    match({field, value})
      .with({field: DELETION_FIELD}, () =>
        t(value === null ? 'merge.isKept' : 'merge.isDeleted'),
      )
      .with({value: P.union(P.nullish, '')}, () => t('merge.empty'))
      .with({field: 'geometry'}, () =>
        describeGeometry(value as GeometryFieldValue),
      )
      .with({field: 'fieldOrder'}, () =>
        (value as string[]).map(key => names[key] ?? key).join(', '),
      )
      .with({field: 'style'}, () => {
        const {strokeColor, fillColor, strokeWidth, icon} = value as LayerStyle;
        return [
          ...new Set([
            strokeColor,
            fillColor,
            format.formatNumber(strokeWidth),
            icon,
          ]),
        ]
          .filter(Boolean)
          .join(' · ');
      })
      .with({field: 'crsDisplay'}, () => {
        const display = value as CoordinateDisplay;
        return display.format === 'grid'
          ? display.system.name
          : t(`coordinates:formats.${display.format}`);
      })
      .with({field: P.string.startsWith('fields.')}, () => {
        const {name, type, isRequired, options} = value as AttributeField;
        return [
          isRequired ? `${name} *` : name,
          t(`schema:types.${type}`),
          ...options,
        ].join(' · ');
      })
      .with(
        {value: P.union(P.string, P.number, P.boolean)},
        matched =>
          names[String(matched.value)] ??
          formatAttributeValue(
            attributeField ?? {type: 'decimal'},
            matched.value,
            format,
          ),
      )
      .otherwise(() => t('merge.otherValue'));

  const fieldName = match(field)
    .with(DELETION_FIELD, () => t('merge.fields.deletion'))
    .with('name', 'note', 'geometry', 'fieldOrder', key =>
      t(`merge.fields.${key}`),
    )
    .with('style', 'icon', 'color', 'strokeWidth', () =>
      t('merge.fields.appearance'),
    )
    .with('layerId', () => t('merge.types.layer'))
    .with('folderId', 'parentId', () => t('merge.types.folder'))
    .with('schemaId', P.string.startsWith('fields.'), () =>
      t('merge.types.form'),
    )
    .otherwise(() => attributeField?.name ?? t('merge.fields.other'));

  return {
    fieldName,
    local: describeValue(conflict.localValue),
    incoming: describeValue(conflict.incomingValue),
  };
}
