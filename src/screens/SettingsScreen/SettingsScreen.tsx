import {useTranslation} from 'react-i18next';

import {Columns} from '@/components/layout/Columns';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import type {ScreenProps} from '@/navigation/routes';

import {AppSection} from './components/AppSection';
import {DisplaySection} from './components/DisplaySection';
import {ProjectSection} from './components/ProjectSection';
import {UnitsSection} from './components/UnitsSection';

export interface SettingsScreenParams {
  /** With a project, its own settings are shown too. */
  projectId?: string;
}

export function SettingsScreen({route}: ScreenProps<'Settings'>) {
  const {t} = useTranslation('settings');
  const {projectId} = route.params;
  return (
    <ScreenLayout title={t('title')} isFullWidth>
      <Columns
        first={
          <>
            {projectId !== undefined && (
              <ProjectSection projectId={projectId} />
            )}
            <UnitsSection />
          </>
        }
        second={
          <>
            <DisplaySection />
            <AppSection />
          </>
        }
      />
    </ScreenLayout>
  );
}
