import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Notice } from '../Notice';

export function PhotoLoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Notice
      icon={CircleAlert}
      message="Your photos couldn’t be loaded."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
