import type { ReactNode } from 'react';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/useServices';

interface HealthScreenProps {
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal screen titled with the health store's name. */
export function HealthScreen({ footer, children }: HealthScreenProps): ReactNode {
  const { displayName } = useServices().healthStore;
  return (
    <Screen header={<ModalHeader title={displayName} />} footer={footer}>
      {children}
    </Screen>
  );
}
