import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { InfoCard } from '../../components/InfoCard';
import { useServices } from '../../services/useServices';

export function AccessInstructions(): ReactNode {
  const { permissionInstructions } = useServices().healthStore;
  return (
    <InfoCard
      icon={ShieldCheck}
      title="Where to allow access"
      message={`${permissionInstructions} Turn on Weight, and anything else you’d like to bring in.`}
    />
  );
}
