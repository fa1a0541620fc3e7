import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { useNavigation } from '../../navigation/useNavigation';

export function CompareButton(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <IconButton icon={Columns2} label="Compare" onPress={() => openModal({ name: 'compare' })} />
  );
}
