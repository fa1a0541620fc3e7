import { useEffect, useEffectEvent } from 'react';
import { useServices } from './useServices';

/** Handles Android Back while `isEnabled`. The most recently enabled handler takes precedence. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { backButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.subscribeToPress(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
