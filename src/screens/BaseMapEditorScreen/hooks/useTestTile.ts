import type {UseQueryResult} from '@tanstack/react-query';
import {skipToken, useQuery} from '@tanstack/react-query';

import {getEnteredLogin} from '@/components/fields/ServerAddressFields';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import {useRuntime} from '@/hooks/useRuntime';
import {useSampleTile} from '@/hooks/useSampleTile';
import {createCredentials} from '@/tiles/credentials';
import {requestImage} from '@/tiles/serverRequests';
import {
  createTileUrl,
  findTemplateProblem,
  joinUrl,
  splitUrl,
} from '@/tiles/urls';

import type {BaseMapValues} from './useEditedBaseMap';

const TYPING_DELAY_MS = 500;

/** Requests one tile with the form's values, once typing has paused. Idle while the address is incomplete. */
export function useTestTile(
  projectId: string,
  values: BaseMapValues,
): UseQueryResult<Uint8Array | null> {
  const {http} = useRuntime().services;
  const testedValues = useDebouncedValue(values, TYPING_DELAY_MS);
  const {address, maxZoom} = testedValues;
  const login = getEnteredLogin(testedValues);
  const tile = useSampleTile(projectId, {minZoom: 1, maxZoom, bounds: null});
  return useQuery({
    queryKey: ['testTile', address, login, tile],
    gcTime: 0,
    queryFn:
      tile && !findTemplateProblem(address)
        ? ({signal}) =>
            requestImage(
              {http, credentials: createCredentials(login, address), signal},
              createTileUrl(joinUrl(splitUrl(address)), tile),
            )
        : skipToken,
  });
}
