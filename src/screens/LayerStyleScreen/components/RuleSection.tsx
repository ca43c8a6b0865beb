import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListSkeleton} from '@/components/feedback/ListSkeleton';
import {Notice} from '@/components/feedback/Notice';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {SelectField} from '@/components/fields/SelectField';
import {useRuntime} from '@/hooks/useRuntime';
import {generateColorRules, isNumericField} from '@/map/generateColorRules';
import {OptionSheet} from '@/modals/OptionSheet';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';
import type {ColorRules} from '@/models/layerStyle';

import type {StyleControls} from '../hooks/useStyleForm';
import {RuleList} from './RuleList';

interface RuleSectionProps extends StyleControls {
  layer: Layer;
  fields: AttributeField[];
}

/** Choosing a field generates its rules. */
export function RuleSection({
  layer,
  fields,
  style,
  onChange,
}: RuleSectionProps) {
  const {t} = useTranslation('layers');
  const navigation = useNavigation();
  const {database} = useRuntime();
  const [isChoosingField, setIsChoosingField] = useState(false);
  const {colorRules} = style;
  const ruleField = fields.find(field => field.key === colorRules?.fieldKey);
  const generation = useMutation({
    mutationFn: async ({
      field,
      type,
    }: {
      field?: AttributeField;
      type?: ColorRules['type'];
    }) => (field ? generateColorRules(database, layer.id, field, type) : null),
    onSuccess: generated => onChange({colorRules: generated}),
  });
  if (fields.length === 0) {
    const openForm = () =>
      navigation.navigate('SchemaEditor', {
        projectId: layer.projectId,
        layerId: layer.id,
      });
    return (
      <Notice
        className="mx-5"
        tone="info"
        message={t('style.noFields')}
        action={{label: t('form'), onPress: openForm}}
      />
    );
  }
  return (
    <>
      <View className="gap-3 px-5 pb-2">
        <SelectField
          label={t('style.colorBy')}
          valueText={ruleField?.name ?? t('style.singleColor')}
          onPress={() => setIsChoosingField(true)}
        />
        {colorRules && ruleField && isNumericField(ruleField) && (
          <SegmentedControl<ColorRules['type']>
            label={t('style.rules')}
            options={[
              {value: 'value', label: t('style.byValue')},
              {value: 'range', label: t('style.byRange')},
            ]}
            value={colorRules.type}
            onChange={type =>
              type !== colorRules.type &&
              generation.mutate({field: ruleField, type})
            }
          />
        )}
      </View>
      {generation.isPending && <ListSkeleton />}
      {!generation.isPending && colorRules && ruleField && (
        <RuleList
          field={ruleField}
          colorRules={colorRules}
          otherColor={
            layer.kind === 'line' ? style.strokeColor : style.fillColor
          }
          onChange={changedRules => onChange({colorRules: changedRules})}
        />
      )}
      <OptionSheet
        isVisible={isChoosingField}
        onClose={() => setIsChoosingField(false)}
        title={t('style.colorBy')}
        options={[
          {value: '', label: t('style.singleColor')},
          ...fields.map(({key, name}) => ({value: key, label: name})),
        ]}
        value={ruleField?.key ?? ''}
        onSelect={key =>
          key !== ruleField?.key &&
          generation.mutate({field: fields.find(field => field.key === key)})
        }
      />
    </>
  );
}
