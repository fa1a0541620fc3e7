import type { ReactNode } from 'react';
import { useNavigation } from '../../navigation/useNavigation';
import { FileSourceRow } from './FileSourceRow';

/** Opens the import screen with the file picker already showing. */
export function FileImportRow(): ReactNode {
  const { openModal } = useNavigation();
  return <FileSourceRow onPress={() => openModal({ name: 'import', opensFilePicker: true })} />;
}
