import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';

export function FileSourceRow({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <ListRow
      icon={FileDown}
      title="Import a file"
      subtitle="From your scale or another app"
      onPress={onPress}
    />
  );
}
