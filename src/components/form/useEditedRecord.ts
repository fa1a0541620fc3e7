import { useState } from 'react';
import { useDatabase } from '../../database/useJournal';
import type { CollectionName, RecordByCollection } from '../../domain/records/journal';
import { useServices } from '../../services/useServices';

interface EditedRecord<Name extends CollectionName> {
  /** Fixed while the editor is open, so a repeated save stores one record. */
  recordId: string;
  /** The record as it was when the editor opened, or undefined for a new one. */
  storedRecord: RecordByCollection[Name] | undefined;
}

export function useEditedRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | undefined,
): EditedRecord<Name> {
  const database = useDatabase();
  const { crypto } = useServices();
  const [editedRecord] = useState(() => {
    const records: readonly RecordByCollection[Name][] = database.getJournal()[collectionName];
    return {
      recordId: id ?? crypto.randomUUID(),
      storedRecord: id === undefined ? undefined : records.find((record) => record.id === id),
    };
  });
  return editedRecord;
}
