import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function CsvExportRow(): ReactNode {
  const { openModal } = useNavigation();
  return (
    <ListRow
      icon={FileSpreadsheet}
      tone="neutral"
      title="Export CSV"
      onPress={() => openModal({ name: 'csvExport' })}
    />
  );
}
