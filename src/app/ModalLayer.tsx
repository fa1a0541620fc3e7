import { useMemo, useRef, type Dispatch, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { SlideOutDown, SlideOutRight } from 'react-native-reanimated';
import { useConfirmation, type ConfirmationRequest } from '../components/sheets/useConfirmation';
import { useEntranceStyle } from '../components/useEntranceStyle';
import type { ModalEntry, NavigationAction } from '../navigation/reduceNavigation';
import {
  CurrentModalContext,
  ScreenVisibilityContext,
  type CurrentModal,
} from '../navigation/useNavigation';
import { useBackButton } from '../services/useBackButton';
import { TRANSITION_DURATION_MS } from '../theme/tokens';
import { EdgeSwipeView } from './EdgeSwipeView';
import { getModalPresentation, renderModalScreen } from './modalScreens';

const TRANSITIONS = {
  editor: { edge: 'bottom', exiting: SlideOutDown.duration(TRANSITION_DURATION_MS) },
  detail: { edge: 'right', exiting: SlideOutRight.duration(TRANSITION_DURATION_MS) },
} as const;

const DISCARD_REQUEST: ConfirmationRequest = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  variant: 'danger',
};

interface ModalLayerProps {
  entry: ModalEntry;
  isTop: boolean;
  dispatchAction: Dispatch<NavigationAction>;
}

export function ModalLayer({ entry, isTop, dispatchAction }: ModalLayerProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const hasUnsavedChangesRef = useRef(false);
  const screen = useMemo(() => renderModalScreen(entry.route), [entry]);

  const modal = useMemo<CurrentModal>(() => {
    function closeModal(): void {
      Keyboard.dismiss();
      dispatchAction({ type: 'closeModal', key: entry.key });
    }
    return {
      presentation: getModalPresentation(entry.route),
      closeModal,
      requestClose: async () => {
        if (!hasUnsavedChangesRef.current || (await requestConfirmation(DISCARD_REQUEST))) {
          closeModal();
        }
      },
      setHasUnsavedChanges: (hasUnsavedChanges) => {
        hasUnsavedChangesRef.current = hasUnsavedChanges;
      },
    };
  }, [dispatchAction, entry, requestConfirmation]);
  useBackButton(modal.requestClose, isTop);
  const { edge, exiting } = TRANSITIONS[modal.presentation];
  const entranceStyle = useEntranceStyle(edge);

  return (
    <Animated.View
      exiting={exiting}
      aria-hidden={!isTop}
      onAccessibilityEscape={modal.requestClose}
      style={[StyleSheet.absoluteFill, entranceStyle]}
    >
      <EdgeSwipeView onSwipe={modal.requestClose}>
        <CurrentModalContext value={modal}>
          <ScreenVisibilityContext value={isTop}>{screen}</ScreenVisibilityContext>
        </CurrentModalContext>
      </EdgeSwipeView>
    </Animated.View>
  );
}
