import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { resolveDeepLink } from './resolveDeepLink';

/** Opens the editor of a tapped widget above the current screen, so no open form is lost. */
export function useDeepLinks(): void {
  const { linking } = useServices();
  const { openModal } = useNavigation();
  const profile = useProfile();

  const openLink = useEffectEvent((url: string) => {
    const route = resolveDeepLink(url, profile);
    if (route) {
      openModal(route);
    }
  });
  useEffect(() => linking.subscribeToLinks((url) => openLink(url)), [linking]);
}
