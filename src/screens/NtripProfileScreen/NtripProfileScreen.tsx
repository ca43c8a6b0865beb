import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useRuntime} from '@/hooks/useRuntime';
import type {ScreenProps} from '@/navigation/routes';

import {ProfileForm} from './components/ProfileForm';
import {readProfileValues} from './profileValues';

export interface NtripProfileScreenParams {
  /** Absent for a new profile. */
  profileId?: string;
}

export function NtripProfileScreen({route}: ScreenProps<'NtripProfile'>) {
  const {t} = useTranslation('gnss');
  const {profileId} = route.params;
  const runtime = useRuntime();
  // The values include the password, so they leave the cache with the screen.
  const valuesQuery = useQuery({
    queryKey: ['ntripProfileValues', profileId],
    queryFn: () => readProfileValues(runtime, profileId),
    gcTime: 0,
  });
  return valuesQuery.data ? (
    <ProfileForm profileId={profileId} initialValues={valuesQuery.data} />
  ) : (
    <ScreenLayout title={t('ntrip.profileTitle')} isScrollable={false}>
      <QueryView query={valuesQuery}>{() => null}</QueryView>
    </ScreenLayout>
  );
}
