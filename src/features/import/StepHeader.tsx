import type { ReactNode } from 'react';
import { ModalHeader } from '../../components/ModalHeader';
import {
  CurrentModalContext,
  useCurrentModal,
  useIsScreenVisible,
} from '../../navigation/useNavigation';
import { useBackButton } from '../../services/useBackButton';

/** A header whose Back button, like Android Back, returns to the previous step. */
export function StepHeader({ onBack }: { onBack: () => void }): ReactNode {
  const modal = useCurrentModal();
  useBackButton(onBack, useIsScreenVisible());
  return (
    <CurrentModalContext value={{ ...modal, requestClose: onBack }}>
      <ModalHeader title="Import" />
    </CurrentModalContext>
  );
}
