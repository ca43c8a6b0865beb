import {useTranslation} from 'react-i18next';

import {QueryView} from '@/components/feedback/QueryView';
import {Columns} from '@/components/layout/Columns';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {usePositionSnapshot} from '@/hooks/usePositionSnapshot';
import {useProject} from '@/hooks/useProject';
import {useProjectCenter} from '@/hooks/useProjectCenter';
import type {ScreenProps} from '@/navigation/routes';

import {DatumShiftSection} from './components/DatumShiftSection';
import {GridSection} from './components/GridSection';
import {PositionCard} from './components/PositionCard';
import {WorldwideSection} from './components/WorldwideSection';
import {useDisplayChoice} from './hooks/useDisplayChoice';

export interface CoordinateSystemScreenParams {
  projectId: string;
}

export function CoordinateSystemScreen({
  route,
}: ScreenProps<'CoordinateSystem'>) {
  const {t} = useTranslation('coordinates');
  const {projectId} = route.params;
  const projectQuery = useProject(projectId);
  const livePosition = usePositionSnapshot();
  const projectCenter = useProjectCenter(projectId);
  const position = livePosition ?? projectCenter;
  const {lastGrid, selectDisplay, selectGrid} = useDisplayChoice(projectId);
  return (
    <ScreenLayout
      title={t('title')}
      subtitle={projectQuery.data?.name}
      isFullWidth>
      <QueryView query={projectQuery}>
        {({crsDisplay: display}) => (
          <Columns
            first={
              <>
                {position && (
                  <PositionCard
                    projectId={projectId}
                    title={t(livePosition ? 'yourPosition' : 'projectCenter')}
                    position={position}
                  />
                )}
                <GridSection
                  grid={display.format === 'grid' ? display.system : lastGrid}
                  isSelected={display.format === 'grid'}
                  position={position}
                  onSelect={selectGrid}
                />
                {display.format === 'grid' && (
                  <DatumShiftSection
                    projectId={projectId}
                    system={display.system}
                    position={position}
                    onChange={selectGrid}
                  />
                )}
              </>
            }
            second={
              <WorldwideSection
                display={display}
                position={position}
                onSelect={selectDisplay}
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
