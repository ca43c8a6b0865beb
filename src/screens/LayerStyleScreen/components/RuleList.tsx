import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {Notice} from '@/components/feedback/Notice';
import {Row} from '@/components/rows/Row';
import {useRuleLabels} from '@/hooks/useRuleLabels';
import type {AttributeField} from '@/models/attributeSchema';
import type {ColorRules} from '@/models/layerStyle';

import {RuleSheet} from '../modals/RuleSheet';

interface RuleListProps {
  field: AttributeField;
  colorRules: ColorRules;
  otherColor: string;
  onChange: (colorRules: ColorRules) => void;
}

function renderSwatch(color: string) {
  return (
    <View className="h-7 w-7 rounded-full" style={{backgroundColor: color}} />
  );
}

export function RuleList({
  field,
  colorRules,
  otherColor,
  onChange,
}: RuleListProps) {
  const {t} = useTranslation('layers');
  const entries = useRuleLabels(colorRules);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  return (
    <>
      {entries.length === 0 && (
        <Notice
          className="mx-5 my-2"
          tone="info"
          message={t('style.noValues')}
        />
      )}
      {entries.map(({label, color}, index) => (
        <Row
          key={index}
          label={label}
          leading={renderSwatch(color)}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <Row label={t('style.otherValues')} leading={renderSwatch(otherColor)} />
      <Button
        variant="text"
        className="ms-2 mt-1 self-start"
        icon={Plus}
        label={t('style.addRule')}
        onPress={() => setEditedIndex(entries.length)}
      />
      {editedIndex !== null && (
        <RuleSheet
          field={field}
          colorRules={colorRules}
          ruleIndex={editedIndex}
          onChange={onChange}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
