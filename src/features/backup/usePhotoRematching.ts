export function usePhotoRematching(): void {}
