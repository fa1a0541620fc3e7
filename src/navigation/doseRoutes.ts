export type DoseRoute =
  { name: 'injectionEditor'; injectionId?: string } | { name: 'taperCheckInEditor' };
