import {useTranslation} from 'react-i18next';

import {useLayers} from '@/hooks/useLayers';
import type {Feature} from '@/models/feature';

import {Row} from '../rows/Row';
import {FeatureSymbol} from './FeatureSymbol';

interface FeatureRowProps {
  feature: Feature;
  onPress: () => void;
}

/** A feature in a list, with its symbol and the name of its layer. */
export function FeatureRow({feature, onPress}: FeatureRowProps) {
  const {t} = useTranslation();
  const layer = useLayers(feature.projectId).data?.find(
    ({id}) => id === feature.layerId,
  );
  return (
    <Row
      label={feature.name || t('unnamedFeature')}
      description={layer?.name}
      leading={layer && <FeatureSymbol feature={feature} layer={layer} />}
      onPress={onPress}
    />
  );
}
