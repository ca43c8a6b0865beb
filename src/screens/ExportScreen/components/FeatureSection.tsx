import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {LayerSymbol} from '@/components/features/LayerSymbol';
import {DateField} from '@/components/fields/DateField';
import {SegmentedControl} from '@/components/fields/SegmentedControl';
import {FolderIndent} from '@/components/rows/FolderIndent';
import {Row} from '@/components/rows/Row';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {SwitchRow} from '@/components/rows/SwitchRow';
import {toDateText} from '@/survey/forms/attributeText';

import type {ExportSources} from '../hooks/useExportSources';
import type {FeatureChoice} from '../hooks/useFeatureChoice';
import {SourceList} from './SourceList';

interface FeatureSectionProps {
  sources: ExportSources;
  choice: FeatureChoice;
}

export function FeatureSection({
  sources: {layers, folders, featureCounts},
  choice,
}: FeatureSectionProps) {
  const {t} = useTranslation(['exporting', 'common']);
  const {scope, scopes, changedSince, setChangedSince, selection} = choice;
  const items =
    scope === 'folders'
      ? folders.map(({folder, ancestors}) => ({
          ...folder,
          symbol: <FolderIndent depth={ancestors.length} />,
        }))
      : layers.map(layer => ({
          ...layer,
          symbol: <LayerSymbol layer={layer} />,
        }));
  return (
    <>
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
      {selection.featureIds ? (
        <Row
          icon={MousePointerClick}
          label={t('common:featureCount', {count: selection.featureIds.length})}
        />
      ) : (
        <SourceList
          items={items}
          featureCounts={featureCounts}
          choice={choice}
        />
      )}
      <SwitchRow
        icon={CalendarClock}
        label={t('onlyChanged')}
        hasDivider={false}
        isOn={changedSince !== null}
        onChange={isOn => setChangedSince(isOn ? toDateText(Date.now()) : null)}
      />
      {changedSince !== null && (
        <DateField
          className="px-5"
          label={t('changedSince')}
          value={changedSince}
          onChange={setChangedSince}
        />
      )}
    </>
  );
}
