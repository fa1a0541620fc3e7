export type BackupRoute = { name: 'restore' } | { name: 'coach' };
