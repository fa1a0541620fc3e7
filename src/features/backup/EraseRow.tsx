import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function EraseRow(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title="Erase all data"
      onPress={() => openModal({ name: 'erase' })}
    />
  );
}
