import { createContext, useContext, useEffect } from 'react';
import { useRequiredContext } from '../services/useRequiredContext';
import type { ModalRoute, TabKey } from './routes';

export interface Navigation {
  openModal: (route: ModalRoute) => void;
  /** Also closes every modal. */
  selectTab: (tabKey: TabKey) => void;
}

/** An editor rises and has a Close button. A detail screen slides in and has a Back button. */
export type ModalPresentation = 'editor' | 'detail';

export interface DiscardText {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

const DEFAULT_DISCARD_TEXT: DiscardText = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export interface CurrentModal {
  presentation: ModalPresentation;
  /** Closes this modal without a confirmation. Calling it twice closes no other modal. */
  closeModal: () => void;
  /** Closes this modal, after a confirmation if it has unsaved changes. */
  requestClose: () => void;
  /** Discards the screen's state, as if this modal had just been opened. */
  remountScreen: () => void;
  /** Undefined while there are no unsaved changes. */
  setDiscardText: (discardText: DiscardText | undefined) => void;
}

export const NavigationContext = createContext<Navigation | undefined>(undefined);
export const CurrentModalContext = createContext<CurrentModal | undefined>(undefined);
export const ScreenVisibilityContext = createContext(true);

export function useNavigation(): Navigation {
  return useRequiredContext(NavigationContext, 'NavigationContext');
}

export function useCurrentModal(): CurrentModal {
  return useRequiredContext(CurrentModalContext, 'CurrentModalContext');
}

/** False in an unselected tab and beneath a modal. */
export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}

/** Makes Close, Android Back and the edge swipe ask first while `hasUnsavedChanges`. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  discardText = DEFAULT_DISCARD_TEXT,
): void {
  const { setDiscardText } = useCurrentModal();
  useEffect(() => {
    setDiscardText(hasUnsavedChanges ? discardText : undefined);
    return () => setDiscardText(undefined);
  }, [discardText, hasUnsavedChanges, setDiscardText]);
}

/** Closes the current modal when the record that it shows no longer exists. */
export function useCloseWhenMissing(record: object | undefined): void {
  const { closeModal } = useCurrentModal();
  const isMissing = record === undefined;
  useEffect(() => {
    if (isMissing) {
      closeModal();
    }
  }, [closeModal, isMissing]);
}
