import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function WidgetsRow(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <ListRow icon={LayoutGrid} title="Widgets" onPress={() => openModal({ name: 'widgetsHelp' })} />
  );
}
