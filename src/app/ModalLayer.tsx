import { useMemo, useRef, useState, type Dispatch, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { SlideOutDown, SlideOutRight } from 'react-native-reanimated';
import { useConfirmation } from '../components/sheets/useConfirmation';
import { useEntranceStyle } from '../components/useEntranceStyle';
import type { ModalEntry, NavigationAction } from '../navigation/reduceNavigation';
import {
  CurrentModalContext,
  ScreenVisibilityContext,
  type CurrentModal,
  type DiscardText,
} from '../navigation/useNavigation';
import { useBackButton } from '../services/useBackButton';
import { useFocusRestoration } from '../services/useFocusRestoration';
import { TRANSITION_DURATION_MS } from '../theme/tokens';
import { EdgeSwipeView } from './EdgeSwipeView';
import { getModalPresentation, renderModalScreen } from './modalScreens';

const TRANSITIONS = {
  editor: { edge: 'bottom', exiting: SlideOutDown.duration(TRANSITION_DURATION_MS) },
  detail: { edge: 'right', exiting: SlideOutRight.duration(TRANSITION_DURATION_MS) },
} as const;

interface ModalLayerProps {
  entry: ModalEntry;
  isTop: boolean;
  dispatchAction: Dispatch<NavigationAction>;
}

export function ModalLayer({ entry, isTop, dispatchAction }: ModalLayerProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const discardTextRef = useRef<DiscardText>(undefined);
  const [mountCount, setMountCount] = useState(0);
  const screen = useMemo(() => renderModalScreen(entry.route, mountCount), [entry, mountCount]);

  const modal = useMemo<CurrentModal>(() => {
    function closeModal(): void {
      Keyboard.dismiss();
      dispatchAction({ type: 'closeModal', key: entry.key });
    }
    return {
      presentation: getModalPresentation(entry.route),
      closeModal,
      requestClose: async () => {
        const discardText = discardTextRef.current;
        if (!discardText || (await requestConfirmation({ ...discardText, variant: 'danger' }))) {
          closeModal();
        }
      },
      remountScreen: () => setMountCount((count) => count + 1),
      setDiscardText: (discardText) => {
        discardTextRef.current = discardText;
      },
    };
  }, [dispatchAction, entry, requestConfirmation]);
  useBackButton(modal.requestClose, isTop);
  useFocusRestoration();
  const { edge, exiting } = TRANSITIONS[modal.presentation];
  const entranceStyle = useEntranceStyle(edge);

  return (
    <Animated.View
      exiting={exiting}
      aria-hidden={!isTop}
      onAccessibilityEscape={modal.requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, entranceStyle]}>
        <EdgeSwipeView onSwipe={modal.requestClose}>
          <CurrentModalContext value={modal}>
            <ScreenVisibilityContext value={isTop}>{screen}</ScreenVisibilityContext>
          </CurrentModalContext>
        </EdgeSwipeView>
      </Animated.View>
    </Animated.View>
  );
}
