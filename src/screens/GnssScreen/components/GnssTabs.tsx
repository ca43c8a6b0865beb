import {useEffect, useEffectEvent, useState} from 'react';

import {AveragingButtons} from '@/components/averaging/AveragingButtons';
import {AveragingPanel} from '@/components/averaging/AveragingPanel';
import type {ReceiverSetup} from '@/database/receivers';
import {useAveraging} from '@/hooks/useAveraging';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {useIsTablet} from '@/hooks/useIsTablet';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import {OptionSheet} from '@/modals/OptionSheet';

import {useAltitudeReferenceChoice} from '../hooks/useAltitudeReferenceChoice';
import {useNmeaLog} from '../hooks/useNmeaLog';
import {useOpenWaypointDraft} from '../hooks/useOpenWaypointDraft';
import {AntennaSheet} from '../modals/AntennaSheet';
import {AddProfileButton} from './AddProfileButton';
import {AddReceiverButton} from './AddReceiverButton';
import {GnssLayout} from './GnssLayout';
import {LivePositionCard} from './LivePositionCard';
import {LogButtons} from './LogButtons';
import {LogTab} from './LogTab';
import {NtripTab} from './NtripTab';
import {ReceiverTab} from './ReceiverTab';
import {SatelliteOverview} from './SatelliteOverview';
import {SetupSummaryRows} from './SetupSummaryRows';
import {StatusCard} from './StatusCard';
import {StatusNotices} from './StatusNotices';
import type {TabName} from './TabBar';
import {TabBar} from './TabBar';

interface GnssTabsProps {
  projectId: string;
  setup: ReceiverSetup;
}

export function GnssTabs({projectId, setup}: GnssTabsProps) {
  const [tabName, setTabName] = useState<TabName>('sky');
  // Held here, so that averaging goes on while another tab is open.
  const averaging = useAveraging(projectId);
  const log = useNmeaLog(tabName === 'log');
  const openWaypointDraft = useOpenWaypointDraft(projectId, averaging.reset);
  const {receiver, antenna} = setup;
  const isTablet = useIsTablet();
  const isLandscape = useIsLandscape();
  const reference = useAltitudeReferenceChoice(receiver);
  // The layout moves the status and the summary when the phone turns, so their sheets are kept outside it.
  const [openSheet, setOpenSheet] = useState<'antenna' | 'reference' | null>(
    null,
  );
  const closeSheet = () => setOpenSheet(null);
  const editAntenna = () => setOpenSheet('antenna');
  const hasTallSidePanel = isTablet && isLandscape;

  // This setting moves every height without showing in the samples' observations.
  const resetAveraging = useEffectEvent(averaging.reset);
  useEffect(() => resetAveraging(), [antenna.reportsPoleTip]);

  const tab = {
    sky: {
      content: <SatelliteOverview receiver={receiver} />,
      actions: null,
    },
    receiver: {
      content: (
        <ReceiverTab
          projectId={projectId}
          setup={setup}
          onEditAntenna={editAntenna}
        />
      ),
      actions: <AddReceiverButton />,
    },
    ntrip: {
      content: (
        <NtripTab
          hasReceiver={receiver !== null}
          onOpenReceivers={() => setTabName('receiver')}
        />
      ),
      actions: <AddProfileButton />,
    },
    average: {
      content: <AveragingPanel averaging={averaging} className="pt-4" />,
      actions: (
        <AveragingButtons averaging={averaging} onAccept={openWaypointDraft} />
      ),
    },
    log: {
      content: <LogTab lines={log.lines} receiver={receiver} />,
      actions: <LogButtons log={log} />,
    },
  }[tabName];
  return (
    <>
      <GnssLayout
        status={
          <>
            <StatusCard receiver={receiver} />
            <StatusNotices
              projectId={projectId}
              onChooseReference={() => setOpenSheet('reference')}
            />
            {hasTallSidePanel && tabName !== 'average' && (
              <LivePositionCard projectId={projectId} />
            )}
          </>
        }
        tabBar={<TabBar value={tabName} onChange={setTabName} />}
        summary={
          (tabName === 'sky' || hasTallSidePanel) && (
            <SetupSummaryRows
              antenna={antenna}
              onEditAntenna={editAntenna}
              onOpenNtrip={() => setTabName('ntrip')}
            />
          )
        }
        actions={tab.actions}>
        {tab.content}
      </GnssLayout>
      <AntennaSheet
        isVisible={openSheet === 'antenna'}
        onClose={closeSheet}
        receiverId={receiver?.id ?? null}
        antenna={antenna}
      />
      <OptionSheet
        isVisible={openSheet === 'reference'}
        onClose={closeSheet}
        title={reference.label}
        options={reference.options}
        value={reference.value}
        onSelect={reference.onChange}
      />
      <DiscardChangesSheet hasChanges={averaging.phase !== 'idle'} />
    </>
  );
}
