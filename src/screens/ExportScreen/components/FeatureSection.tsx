import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DateField} from '@/components/fields/DateField';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {toDateText} from '@/survey/forms/attributeText';

import type {FeatureChoice} from '../hooks/useFeatureChoice';

/** What limits the exported features, above the list of layers or folders. */
export function FeatureSection({choice}: {choice: FeatureChoice}) {
  const {t} = useTranslation(['exporting', 'common']);
  const {scope, scopes, changedSince, setChangedSince, selection} = choice;
  return (
    <>
      {' '}
      <SectionHeader title={t('features')} />
      {scopes.length > 1 && (
        <View className="px-5 py-2">
          <SegmentedControl
            label={t('features')}
            options={scopes.map(value => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={choice.setScope}
          />
        </View>
      )}
      <SwitchRow
        icon={CalendarClock}
        label={t('onlyChanged')}
        hasDivider={changedSince === null}
        isOn={changedSince !== null}
        onChange={isOn => setChangedSince(isOn ? toDateText(Date.now()) : null)}
      />
      {changedSince !== null && (
        <DateField
          className="px-5 pb-2"
          label={t('changedSince')}
          value={changedSince}
          onChange={setChangedSince}
        />
      )}
      {selection.featureIds && (
        <Row
          icon={MousePointerClick}
          label={t('common:featureCount', {count: selection.featureIds.length})}
        />
      )}
    </>
  );
}
