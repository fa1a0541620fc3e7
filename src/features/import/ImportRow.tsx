import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function ImportRow(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <ListRow
      icon={FileDown}
      tone="neutral"
      title="Import"
      onPress={() => openModal({ name: 'import' })}
    />
  );
}
