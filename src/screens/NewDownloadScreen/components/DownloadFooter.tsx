import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/buttons/Button';
import {listOfflineRegions} from '@/database/offlineRegions';
import {useRuntime} from '@/hooks/useRuntime';
import type {RegionGeometry} from '@/models/offlineRegion';

import type {DownloadArea} from '../hooks/useDownloadArea';
import type {DownloadPlan} from '../hooks/useDownloadPlan';
import {EstimateLine} from './EstimateLine';

export function DownloadFooter({
  area,
  plan,
}: {
  area: DownloadArea;
  plan: DownloadPlan;
}) {
  const {t} = useTranslation('downloads');
  const navigation = useNavigation();
  const {database, tiles} = useRuntime();
  const {estimate} = plan;
  const {mode, geometry, corridor} = area;

  const chooseName = async () => {
    const names = (await listOfflineRegions(database)).map(({name}) => name);
    let name = mode === 'corridor' ? corridor.route?.name : undefined;
    for (let number = 1; !name || names.includes(name); number++) {
      name = t('defaultName', {number});
    }
    return name;
  };
  const download = useMutation({
    mutationFn: async (regionGeometry: RegionGeometry) =>
      tiles.downloads.add(plan.source, {
        name: await chooseName(),
        mode,
        geometry: regionGeometry,
        maxZoom: plan.level,
      }),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <View className="gap-2 border-t border-divider px-5 pb-3 pt-2">
      <EstimateLine plan={plan} />
      {estimate?.isTooLarge ? (
        <Button
          variant="secondary"
          label={t('useLevel', {level: estimate.highestLevel})}
          isDisabled={estimate.highestLevel < plan.minLevel}
          onPress={() => plan.setLevel(estimate.highestLevel)}
        />
      ) : (
        <Button
          icon={Download}
          label={t('download')}
          isDisabled={!estimate?.tileCount}
          isBusy={download.isPending}
          onPress={() => geometry && download.mutate(geometry)}
        />
      )}
    </View>
  );
}
