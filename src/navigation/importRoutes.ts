export type ImportRoute = { name: 'import'; opensFilePicker?: boolean };
