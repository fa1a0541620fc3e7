export function useCacheCleanup(): void {}
