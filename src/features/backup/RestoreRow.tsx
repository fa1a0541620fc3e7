import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function RestoreRow(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <ListRow
      icon={ArchiveRestore}
      title="Restore a backup"
      subtitle="From this phone or your last one"
      onPress={() => openModal({ name: 'restore' })}
    />
  );
}
