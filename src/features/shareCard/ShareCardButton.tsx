import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useNavigation } from '../../navigation/useNavigation';

export function ShareCardButton(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <IconButton icon={Share} label="Share card" onPress={() => openModal({ name: 'shareCard' })} />
  );
}
