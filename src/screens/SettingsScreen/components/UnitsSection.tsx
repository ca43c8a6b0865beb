import LandPlot from 'lucide-react-native/icons/land-plot';
import Ruler from 'lucide-react-native/icons/ruler';
import {useTranslation} from 'react-i18next';

import {OptionRow} from '@/components/rows/OptionRow';
import {SectionHeader} from '@/components/rows/SectionHeader';
import {AREA_UNITS, UNITS_SETTING} from '@/geodesy/units';
import {useSetting} from '@/hooks/useSetting';
import {heightUnitSchema} from '@/models/coordinateSystem';

export function UnitsSection() {
  const {t} = useTranslation('settings');
  const {value: units, setValue: setUnits} = useSetting(UNITS_SETTING);
  return (
    <>
      <SectionHeader title={t('units')} />
      <OptionRow
        icon={Ruler}
        label={t('length')}
        options={heightUnitSchema.options.map(value => ({
          value,
          label: t(`lengthUnits.${value}`),
        }))}
        value={units.length}
        onChange={length => setUnits({...units, length})}
      />
      <OptionRow
        icon={LandPlot}
        label={t('area')}
        options={AREA_UNITS.map(value => ({
          value,
          label: t(`areaUnits.${value}`),
        }))}
        value={units.area}
        onChange={area => setUnits({...units, area})}
      />
    </>
  );
}
