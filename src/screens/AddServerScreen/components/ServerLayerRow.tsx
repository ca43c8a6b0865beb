import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';

import {CheckRow} from '@/components/rows/CheckRow';
import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';
import {describeError} from '@/locales/translateMessage';
import {UserError} from '@/models/UserError';
import type {ServerLayer} from '@/tiles/services/listServerLayers';
import {getHost, getSourceUrl} from '@/tiles/urls';

interface ServerLayerRowProps {
  layer: ServerLayer;
  serverHost: string;
  isChosen: boolean;
  onToggle: () => void;
}

export function ServerLayerRow({
  layer: {name, title, drawing},
  serverHost,
  isChosen,
  onToggle,
}: ServerLayerRowProps) {
  const {t} = useTranslation('baseMaps');
  if (drawing instanceof UserError) {
    return (
      <Row
        label={title}
        description={describeError(drawing)}
        isDisabled
        trailing={<Ban size={24} color={colors.inputBorder} />}
      />
    );
  }
  const url = getSourceUrl(drawing.definition);
  const host = url ? getHost(url) : serverHost;
  const identifier = name === title ? undefined : name;
  return (
    <CheckRow
      role="checkbox"
      label={title}
      description={
        host === serverHost ? identifier : t('server.otherHost', {host})
      }
      isChecked={isChosen}
      onPress={onToggle}
    />
  );
}
