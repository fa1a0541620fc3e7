export type ImportRoute = { name: 'import' };
