import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useEffect, useState} from 'react';

import {ConfirmDiscardSheet} from '@/modals/ConfirmDiscardSheet';
import {countVertices} from '@/survey/drawing/shape';

import {TOOLBAR_PANEL, useMapState} from '../mapState';

/** Makes Back close the active tool or panel before it leaves the map, and asks before it discards a drawing. */
export function BackGuard() {
  const navigation = useNavigation();
  const store = useStore();
  const {session, panelAtom} = useMapState();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const drawing = session.getState();
        const isIdle = !drawing && store.get(panelAtom).type === 'toolbar';
        // The iOS swipe has already removed the screen, and the drawing stays stored.
        if (isIdle || event.data.action.type !== 'GO_BACK') {
          return;
        }
        event.preventDefault();
        if (!drawing) {
          store.set(panelAtom, TOOLBAR_PANEL);
          return;
        }
        const isUnedited = !drawing.isNewFeature && !drawing.isEdited;
        const isRuler = drawing.isNewFeature && drawing.toolName === 'ruler';
        if (isUnedited || isRuler || countVertices(drawing.shape) === 0) {
          session.end();
        } else {
          setIsConfirming(true);
        }
      }),
    [navigation, store, session, panelAtom],
  );

  return (
    <ConfirmDiscardSheet
      isVisible={isConfirming}
      onClose={() => setIsConfirming(false)}

      onConfirm={() => session.end()}
    />
  );
}
