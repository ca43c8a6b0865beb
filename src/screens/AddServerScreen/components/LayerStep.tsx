import {usePreventRemove} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMutation} from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {IconButton} from '@/components/buttons/IconButton';
import {NoMatches} from '@/components/feedback/NoMatches';
import {SummaryCard} from '@/components/feedback/SummaryCard';
import {SearchField} from '@/components/fields/SearchField';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useLeaveScreen} from '@/hooks/useLeaveScreen';
import {useRuntime} from '@/hooks/useRuntime';
import {matchesSearch} from '@/models/matchesSearch';
import type {MapServer} from '@/tiles/services/connectServer';
import {addServerLayers} from '@/tiles/services/connectServer';
import type {ServerLayer} from '@/tiles/services/listServerLayers';

import {ServerLayerRow} from './ServerLayerRow';

interface LayerStepProps {
  projectId: string;
  server: MapServer;
  onChangeServer: () => void;
}

export function LayerStep({projectId, server, onChangeServer}: LayerStepProps) {
  const {t} = useTranslation(['baseMaps', 'common']);
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  const [chosenLayers, setChosenLayers] = useState<ServerLayer[]>([]);
  const addition = useMutation({
    mutationFn: () => addServerLayers(runtime, projectId, server, chosenLayers),
  });
  // Back returns to the address, which keeps what was typed.
  usePreventRemove(!addition.isSuccess, onChangeServer);
  useLeaveScreen(addition.isSuccess);
  const toggleLayer = (layer: ServerLayer) =>
    setChosenLayers(layers =>
      layers.includes(layer)
        ? layers.filter(other => other !== layer)
        : [...layers, layer],
    );
  const chosenCount = chosenLayers.length;
  return (
    <ScreenLayout
      title={server.title}
      subtitle={`${server.service} · ${t('server.layerCount', {count: server.layers.length})}`}
      actions={
        <IconButton
          icon={Pencil}
          label={t('server.change')}
          onPress={onChangeServer}
        />
      }
      isScrollable={false}
      aside={
        <SummaryCard
          isAside
          icon={Globe}
          title={server.title}
          details={[server.host]}
        />
      }
      footer={
        <Button
          label={
            chosenCount > 0
              ? t('server.add', {count: chosenCount})
              : t('server.choose')
          }
          isDisabled={chosenCount === 0}
          isBusy={addition.isPending}
          onPress={addition.mutate}
        />
      }>
      <SearchField
        className="mx-5 my-2"
        label={t('server.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        data={server.layers.filter(({title, name}) =>
          matchesSearch(`${title} ${name}`, query),
        )}
        extraData={chosenLayers}
        renderItem={({item}) => (
          <ServerLayerRow
            layer={item}
            serverHost={server.host}
            isChosen={chosenLayers.includes(item)}
            onToggle={() => toggleLayer(item)}
          />
        )}
        ListEmptyComponent={<NoMatches query={query} />}
      />
    </ScreenLayout>
  );
}
