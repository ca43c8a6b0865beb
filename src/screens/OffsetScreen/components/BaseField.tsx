import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SelectField} from '@/components/fields/SelectField';
import {useLocaleFormat} from '@/hooks/useLocaleFormat';
import {usePositionCapture} from '@/hooks/usePositionCapture';
import type {SheetAction} from '@/modals/ActionSheet';
import {ActionSheet} from '@/modals/ActionSheet';
import {AveragingSheet} from '@/modals/AveragingSheet';
import {CoordinateEntrySheet} from '@/modals/CoordinateEntrySheet';
import {FeaturePickerSheet} from '@/modals/FeaturePickerSheet';
import {OptionSheet} from '@/modals/OptionSheet';
import type {Feature} from '@/models/feature';
import type {MeasuredPosition} from '@/models/observation';
import {listBasePoints} from '@/survey/offsets/listBasePoints';
import type {BasePoint} from '@/survey/offsets/offsetForm';

interface BaseFieldProps {
  projectId: string;
  label: string;
  initialBases: BasePoint[];
  value: BasePoint | null;
  error?: string;
  className?: string;
  onChange: (base: BasePoint) => void;
}

/** "My position" is measured when it is chosen, so that the user can walk on to the second base. */
export function BaseField({
  projectId,
  label,
  initialBases,
  value,
  error,
  className,
  onChange,
}: BaseFieldProps) {
  const {t} = useTranslation('stakeout');

  const {formatTime} = useLocaleFormat();

  const {blockedReason, recordPosition} = usePositionCapture(projectId);
  const [vertices, setVertices] = useState(initialBases);
  const [openSheet, setOpenSheet] = useState<
    'source' | 'averaging' | 'feature' | 'vertex' | 'typed' | null
  >(null);
  const getSheetProps = (sheet: typeof openSheet) => ({
    isVisible: openSheet === sheet,
    onClose: () => setOpenSheet(null),
  });

  const selectMeasured = ({position}: MeasuredPosition) => {
    const name = t('offsets.measuredAt', {time: formatTime(Date.now())});
    onChange({name, position});
  };
  const measureBase = () => {
    const measured = recordPosition();
    if (measured) {
      selectMeasured(measured);
    }
  };
  const selectFeature = (feature: Feature) => {
    const bases = listBasePoints(feature);
    setVertices(bases);
    if (bases.length === 1) {
      onChange(bases[0]);
    } else {
      setOpenSheet('vertex');
    }
  };
  const actions: SheetAction[] = [
    {
      icon: LocateFixed,
      label: t('offsets.myPosition'),
      description: blockedReason ?? undefined,
      isDisabled: blockedReason !== null,
      onPress: measureBase,
    },
    {
      icon: Timer,
      label: t('average'),
      isDisabled: blockedReason !== null,
      onPress: () => setOpenSheet('averaging'),
    },
    {
      icon: MapPin,
      label: t('chooser.feature'),
      onPress: () => setOpenSheet('feature'),
    },
    {
      icon: Keyboard,
      label: t('chooser.coordinates'),
      onPress: () => setOpenSheet('typed'),
    },
  ];
  if (vertices.length > 1) {
    actions.unshift({
      icon: Waypoints,
      label: t('offsets.vertex'),
      onPress: () => setOpenSheet('vertex'),
    });
  }

  return (
    <>
      <SelectField
        className={className}
        label={label}
        valueText={value?.name ?? null}
        placeholder={t('offsets.chooseBase')}
        error={error}
        onPress={() => setOpenSheet('source')}
      />
      <ActionSheet
        {...getSheetProps('source')}
        title={label}
        actions={actions}
      />
      <AveragingSheet
        {...getSheetProps('averaging')}
        projectId={projectId}
        onComplete={selectMeasured}
      />
      <FeaturePickerSheet
        {...getSheetProps('feature')}
        projectId={projectId}
        onSelect={selectFeature}
      />
      <OptionSheet
        {...getSheetProps('vertex')}
        title={t('offsets.vertex')}
        options={vertices.map(({name}, index) => ({value: index, label: name}))}
        value={vertices.findIndex(({name}) => name === value?.name)}
        onSelect={index => onChange(vertices[index])}
      />
      <CoordinateEntrySheet
        {...getSheetProps('typed')}
        projectId={projectId}
        title={label}
        onSubmit={position => onChange({name: t('typedTarget'), position})}
      />
    </>
  );
}
