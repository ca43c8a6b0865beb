import type {LucideIcon} from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Copy from 'lucide-react-native/icons/copy';
import LandPlot from 'lucide-react-native/icons/land-plot';
import TreePine from 'lucide-react-native/icons/tree-pine';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {useStoredMutation} from '@/hooks/useStoredMutation';
import {useToast} from '@/hooks/useToast';
import {ActionSheet} from '@/modals/ActionSheet';
import {OptionSheet} from '@/modals/OptionSheet';
import type {Layer} from '@/models/layer';
import type {FieldDefinition} from '@/survey/forms/editSchema';
import {addMissingFields} from '@/survey/forms/editSchema';
import type {StarterFormName} from '@/survey/forms/starterForms';
import {listStarterFields} from '@/survey/forms/starterForms';

import {useReusableForms} from '../hooks/useReusableForms';

const STARTER_ICONS: [StarterFormName, LucideIcon][] = [
  ['tree', TreePine],
  ['pole', UtilityPole],
  ['boundaryMarker', LandPlot],
  ['archaeologicalFind', Amphora],
];

interface FormSourcesProps {
  layer: Layer;
  /** Puts the starter forms in a sheet, to leave the screen to the layer's own fields. */
  isCollapsed: boolean;
}

/** Adds the fields of a starter form or of another layer's form. */
export function FormSources({layer, isCollapsed}: FormSourcesProps) {
  const {t} = useTranslation('schema');
  const {showToast} = useToast();
  const forms = useReusableForms(layer);
  const [openSheet, setOpenSheet] = useState<'starter' | 'layer' | null>(null);
  const {mutate: addFields} = useStoredMutation(
    (transaction, definitions: FieldDefinition[]) =>
      addMissingFields(transaction, layer.id, definitions),
    count => showToast(t('fieldsAdded', {count})),
  );
  const starterActions = STARTER_ICONS.map(([name, icon]) => {
    const fields = listStarterFields(name);
    return {
      icon,
      label: t(`starterForms.${name}`),
      description: fields.map(field => field.name).join(' · '),
      onPress: () => addFields(fields),
    };
  });
  return (
    <>
      <SectionHeader title={t('addFieldsFrom')} />
      {isCollapsed ? (
        <Row
          icon={ClipboardList}
          label={t('starterForm')}
          onPress={() => setOpenSheet('starter')}
        />
      ) : (
        starterActions.map(action => <Row key={action.label} {...action} />)
      )}
      {forms.length > 0 && (
        <Row
          icon={Copy}
          label={t('anotherLayer')}
          onPress={() => setOpenSheet('layer')}
        />
      )}
      <ActionSheet
        isVisible={openSheet === 'starter'}
        onClose={() => setOpenSheet(null)}
        title={t('starterForm')}
        actions={starterActions}
      />
      <OptionSheet
        isVisible={openSheet === 'layer'}
        onClose={() => setOpenSheet(null)}
        title={t('anotherLayer')}
        value={null}
        options={forms.map((form, index) => ({
          value: index,
          label: form.layer.name,
          description: `${form.projectName} · ${t('fieldCount', {count: form.fields.length})}`,
        }))}
        onSelect={index => addFields(forms[index].fields)}
      />
    </>
  );
}
