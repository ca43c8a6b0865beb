import {StackActions, useNavigation} from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Spline from 'lucide-react-native/icons/spline';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Chip} from '@/components/buttons/Chip';
import {AveragingSheet} from '@/modals/AveragingSheet';
import {CoordinateEntrySheet} from '@/modals/CoordinateEntrySheet';
import {PoleHeightCorrectionSheet} from '@/modals/PoleHeightCorrectionSheet';

import type {EditorData} from '../hooks/useEditorData';
import type {FeatureFormState} from '../hooks/useFeatureForm';

interface GeometryActionsProps {
  data: EditorData;
  state: FeatureFormState;
  closeThenRun: (action: () => void) => void;
}

/** A new waypoint can be measured again here. A stored feature is reshaped on the map. */
export function GeometryActions({
  data: {isNew, layer},
  state,
  closeThenRun,
}: GeometryActionsProps) {
  const {t} = useTranslation('editor');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<
    'average' | 'coordinates' | 'poleHeight' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const {projectId} = layer;
  const {id: featureId, kind, geometry, observations} = state.feature;

  const editOnMap = () => {
    const request = {type: 'editGeometry', featureId};
    const openMap = () =>
      navigation.dispatch(StackActions.popTo('Map', {projectId, request}));
    if (state.hasChanges) {
      state.save(openMap);
    } else {
      openMap();
    }
  };
  return (
    <View className="flex-row flex-wrap gap-2 px-5 pb-1">
      {isNew && kind === 'waypoint' && (
        <>
          <Chip
            icon={Timer}
            label={t('geometry.average')}
            onPress={() => setOpenSheet('average')}
          />
          <Chip
            icon={Keyboard}
            label={t('geometry.type')}
            onPress={() => setOpenSheet('coordinates')}
          />
          <AveragingSheet
            isVisible={openSheet === 'average'}
            onClose={closeSheet}
            projectId={projectId}
            onComplete={measured => closeThenRun(() => state.place(measured))}
          />
          <CoordinateEntrySheet
            isVisible={openSheet === 'coordinates'}
            onClose={closeSheet}
            projectId={projectId}
            title={t('geometry.type')}
            initialPosition={
              geometry?.type === 'Point' ? geometry.coordinates : null
            }
            onSubmit={position => closeThenRun(() => state.place({position}))}
          />
        </>
      )}
      {!isNew && geometry && (
        <Chip
          icon={Spline}
          label={t(state.hasChanges ? 'geometry.saveAndEdit' : 'geometry.edit')}
          onPress={() => closeThenRun(editOnMap)}
        />
      )}
      {!isNew && observations && (
        <>
          <Chip
            icon={MoveVertical}
            label={t('geometry.correctPoleHeight')}
            onPress={() => setOpenSheet('poleHeight')}
          />
          <PoleHeightCorrectionSheet
            isVisible={openSheet === 'poleHeight'}
            onClose={closeSheet}
            featureIds={[featureId]}
          />
        </>
      )}
    </View>
  );
}
