export type BackupRoute =
  | { name: 'backup' }
  | { name: 'restore' }
  | { name: 'csvExport' }
  | { name: 'erase' }
  | { name: 'coach' };
