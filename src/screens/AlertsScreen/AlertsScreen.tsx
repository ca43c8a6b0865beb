import {FlashList} from '@shopify/flash-list';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/buttons/Button';
import {EmptyState} from '@/components/feedback/EmptyState';
import {QueryView} from '@/components/feedback/QueryView';
import {ScreenLayout} from '@/components/layout/ScreenLayout';
import {useAlerts} from '@/hooks/useAlerts';
import {useAlertShapes} from '@/hooks/useAlertShapes';
import {useIsLandscape} from '@/hooks/useIsLandscape';
import {MapThumbnail} from '@/map/MapThumbnail';
import {AlertSheet} from '@/modals/AlertSheet';
import {FeaturePickerSheet} from '@/modals/FeaturePickerSheet';
import {useItemSheet} from '@/modals/useItemSheet';
import type {ScreenProps} from '@/navigation/routes';

import {AlertRow} from './components/AlertRow';
import {NotificationNotice} from './components/NotificationNotice';

export interface AlertsScreenParams {
  projectId: string;
}

export function AlertsScreen({route}: ScreenProps<'Alerts'>) {
  const {projectId} = route.params;
  const {t} = useTranslation('alerts');
  const query = useAlerts(projectId);
  const zones = useAlertShapes(projectId);
  const isLandscape = useIsLandscape();
  const [isPicking, setIsPicking] = useState(false);
  const {
    itemId: editedFeatureId,
    openSheet: editAlert,
    sheetProps,
  } = useItemSheet();
  return (
    <ScreenLayout
      title={t('title')}
      isScrollable={false}
      aside={
        <MapThumbnail
          className="flex-1 rounded-button"
          projectId={projectId}
          shapes={zones}
        />
      }
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() => setIsPicking(true)}
        />
      }>
      <QueryView query={query}>
        {alerts =>
          alerts.length === 0 ? (
            <EmptyState
              icon={BellRing}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          ) : (
            <FlashList
              data={alerts}
              keyExtractor={alert => alert.id}
              ListHeaderComponent={
                <>
                  {!isLandscape && (
                    <MapThumbnail
                      className="mx-5 mb-2 h-48 rounded-card"
                      projectId={projectId}
                      shapes={zones}
                    />
                  )}
                  <NotificationNotice />
                </>
              }
              renderItem={({item}) => (
                <AlertRow
                  alert={item}
                  onEdit={() => editAlert(item.featureId)}
                />
              )}
            />
          )
        }
      </QueryView>
      <FeaturePickerSheet
        projectId={projectId}
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onSelect={feature => editAlert(feature.id)}
      />
      {editedFeatureId !== null && (
        <AlertSheet
          projectId={projectId}
          featureId={editedFeatureId}
          {...sheetProps}
        />
      )}
    </ScreenLayout>
  );
}
