import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Layers from 'lucide-react-native/icons/layers';
import {View} from 'react-native';

import {IconButton} from '@/components/buttons/IconButton';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useHardwareBack} from '@/hooks/useHardwareBack';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useLayerWithFields} from '@/hooks/useLayers';
import {OptionSheet} from '@/modals/OptionSheet';
import type {AttributeField} from '@/models/attributeSchema';
import type {Layer} from '@/models/layer';

import {useColumns} from '../hooks/useColumns';
import {useRowSelection} from '../hooks/useRowSelection';
import {useTableRows} from '../hooks/useTableRows';
import {useTableView} from '../hooks/useTableView';
import {FilterSheet} from '../modals/FilterSheet';
import {FilterChips} from './FilterChips';
import {NoRows} from './NoRows';
import {SelectionBar} from './SelectionBar';
import {TableGrid} from './TableGrid';
import {TableSearch} from './TableSearch';

const NO_FIELDS: AttributeField[] = [];

interface LayerTableProps {
  layer: Layer;
  layers: Layer[];
  featureCounts: Record<string, number>;
  onSelectLayer: (layerId: string) => void;
}

export function LayerTable({
  layer,
  layers,
  featureCounts,
  onSelectLayer,
}: LayerTableProps) {
  const {t} = useTranslation(['table', 'common']);
  const isLandscape = useIsLandscape();
  const [isChoosingLayer, setIsChoosingLayer] = useState(false);
  const [isAddingFilter, setIsAddingFilter] = useState(false);
  const fieldsQuery = useLayerWithFields(layer.id);
  const columns = useColumns(fieldsQuery.data?.fields ?? NO_FIELDS);
  const [view, updateView] = useTableView(layer.id, columns);
  const rows = useTableRows({layerId: layer.id, ...view});
  const selection = useRowSelection(rows.rowIds);
  useHardwareBack(selection.selectedRowIds.length > 0, selection.clear);
  const featureCount = featureCounts[layer.id] ?? 0;
  const isFiltered = view.filters.length > 0 || view.search.trim() !== '';
  const describeMatches = () =>
    rows.matchCount === null
      ? t('common:loading')
      : t('matchCount', {matchCount: rows.matchCount, count: featureCount});
  const search = (
    <TableSearch
      view={view}
      onChange={updateView}
      onAddFilter={() => setIsAddingFilter(true)}
    />
  );
  return (
    <ScreenLayout
      title={layer.name}
      subtitle={
        isFiltered
          ? describeMatches()
          : t('common:featureCount', {count: featureCount})
      }
      actions={
        <>
          {isLandscape && <View className="w-1/2 py-1">{search}</View>}
          <IconButton
            icon={Layers}
            label={t('chooseLayer')}
            onPress={() => setIsChoosingLayer(true)}
          />
        </>
      }
      isScrollable={false}
      isFullWidth>
      {!isLandscape && featureCount > 0 && (
        <View className="pb-2 pe-2 ps-4 pt-1">{search}</View>
      )}
      <FilterChips
        columns={columns}
        filters={view.filters}
        onChange={filters => updateView({filters})}
      />
      <QueryView<unknown>
        query={fieldsQuery.data ? rows.firstPageQuery : fieldsQuery}>
        {() =>
          rows.rowIds.length === 0 ? (
            <NoRows
              projectId={layer.projectId}
              onClearFilters={
                isFiltered
                  ? () => updateView({filters: [], search: ''})
                  : undefined
              }
            />
          ) : (
            <TableGrid
              projectId={layer.projectId}
              columns={columns}
              rows={rows}
              view={view}
              selection={selection}
              onSort={sort => updateView({sort})}
            />
          )
        }
      </QueryView>
      <SelectionBar layer={layer} layers={layers} selection={selection} />
      <FilterSheet
        isVisible={isAddingFilter}
        onClose={() => setIsAddingFilter(false)}
        columns={columns}
        onSubmit={filter => updateView({filters: [...view.filters, filter]})}
      />
      <OptionSheet
        isVisible={isChoosingLayer}
        onClose={() => setIsChoosingLayer(false)}
        title={t('chooseLayer')}
        options={layers.map(({id, name}) => ({
          value: id,
          label: name,
          description: t('common:featureCount', {
            count: featureCounts[id] ?? 0,
          }),
        }))}
        value={layer.id}
        onSelect={onSelectLayer}
      />
    </ScreenLayout>
  );
}
