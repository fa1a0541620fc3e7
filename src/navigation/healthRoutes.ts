export type HealthRoute = { name: 'healthImport' };
