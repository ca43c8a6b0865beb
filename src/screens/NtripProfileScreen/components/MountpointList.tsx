import {FlashList} from '@shopify/flash-list';
import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isOnlineAtom} from '@/atoms/network';
import {NoMatches} from '@/components/feedback/NoMatches';
import {QueryView} from '@/components/feedback/QueryView';
import {SearchField} from '@/components/fields/SearchField';
import {Row} from '@/components/rows/Row';
import {Text} from '@/components/Text';
import {LinkError} from '@/gnss/link/LinkError';
import {getCasterFailureKey} from '@/gnss/ntrip/getCasterFailureKey';
import type {CasterLogin} from '@/gnss/ntrip/request';
import type {Mountpoint} from '@/gnss/ntrip/sourcetable';
import {fetchMountpoints, sortByDistance} from '@/gnss/ntrip/sourcetable';
import {usePositionSnapshot} from '@/hooks/usePositionSnapshot';
import {useRuntime} from '@/hooks/useRuntime';
import {useUnits} from '@/hooks/useUnits';
import {matchesSearch} from '@/models/matchesSearch';
import {UserError} from '@/models/UserError';

interface MountpointListProps {
  login: CasterLogin;
  onSelect: (mountpoint: Mountpoint) => void;
}

function describeMountpoint(mountpoint: Mountpoint): string {
  const {identifier, country, format, navigationSystems} = mountpoint;
  return [identifier, country, format, navigationSystems]
    .filter(Boolean)
    .join(' · ');
}

/** The caster's sourcetable, nearest mountpoint first. */
export function MountpointList({login, onSelect}: MountpointListProps) {
  const {t} = useTranslation(['gnss', 'common']);
  const {services, store} = useRuntime();
  const {formatLength} = useUnits();
  const position = usePositionSnapshot();
  const [query, setQuery] = useState('');
  const mountpointsQuery = useQuery({
    queryKey: ['mountpoints', login.host, login.port],
    async queryFn({signal}) {
      try {
        return sortByDistance(
          await fetchMountpoints(services.tcp, login, signal),
          position,
        );
      } catch (error) {
        throw error instanceof LinkError
          ? new UserError(
              getCasterFailureKey(error.failure, store.get(isOnlineAtom)),
            )
          : error;
      }
    },
    gcTime: 0,
  });
  return (
    <QueryView query={mountpointsQuery}>
      {mountpoints => (
        <>
          <SearchField
            className="mx-5 mb-2"
            label={t('common:actions.search')}
            value={query}
            onChangeText={setQuery}
          />
          <FlashList
            keyboardShouldPersistTaps="handled"
            data={mountpoints.filter(item =>
              matchesSearch(`${item.name} ${describeMountpoint(item)}`, query),
            )}
            renderItem={({item}) => (
              <Row
                label={item.name}
                description={describeMountpoint(item)}
                value={
                  item.distanceM === null
                    ? undefined
                    : formatLength(item.distanceM, 0)
                }
                trailing={null}
                onPress={() => onSelect(item)}
              />
            )}
            ListEmptyComponent={
              mountpoints.length === 0 ? (
                <Text className="p-5 text-center text-secondary">
                  {t('ntrip.noMountpoints')}
                </Text>
              ) : (
                <NoMatches query={query} />
              )
            }
          />
        </>
      )}
    </QueryView>
  );
}
