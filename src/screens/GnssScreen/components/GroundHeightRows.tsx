import {useAtomValue} from 'jotai';
import Mountain from 'lucide-react-native/icons/mountain';
import Orbit from 'lucide-react-native/icons/orbit';
import {useTranslation} from 'react-i18next';

import {measuredPositionAtom} from '@/atoms/gnss';
import {Row} from '@/components/rows/Row';
import {NO_VALUE} from '@/constants/app';
import {useUnits} from '@/hooks/useUnits';

export function GroundHeightRows() {
  const {t} = useTranslation('gnss');
  const {formatHeight} = useUnits();
  const measured = useAtomValue(measuredPositionAtom);
  const formatValue = (heightM: number | null = null) =>
    heightM === null ? NO_VALUE : formatHeight(heightM, 3);
  return (
    <>
      <Row
        icon={Mountain}
        label={t('heights.groundSeaLevel')}
        value={formatValue(measured?.position[2])}
      />
      <Row
        icon={Orbit}
        label={t('heights.groundEllipsoidal')}
        value={formatValue(measured?.observation.ellipsoidalHeightM)}
      />
    </>
  );
}
