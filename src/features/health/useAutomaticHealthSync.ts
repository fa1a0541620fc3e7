export function useAutomaticHealthSync(): void {}
