import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { OmissionRow } from '../../components/importPreview/OmissionRow';
import type { RowError } from '../../domain/import/buildImportPreview';

export function RowErrorItem({ rowNumber, message }: RowError): ReactNode {
  return (
    <OmissionRow icon={CircleAlert} color="danger" title={`Row ${rowNumber}`} message={message} />
  );
}
