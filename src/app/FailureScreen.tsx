import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconBadge } from '../components/IconBadge';
import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

const FAILURE_TEXT = {
  database: {
    title: 'Your journal couldn’t be opened',
    message:
      'Nothing has been changed or removed. Check that your phone has free storage, then try again. Keep the app installed: deleting it deletes your journal.',
  },
  newerFormat: {
    title: 'Update to open your journal',
    message:
      'It was saved by a newer version of Weight Journal. Nothing has been changed or removed.',
  },
  render: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Everything you saved is safe.',
  },
};

export type FailureCause = keyof typeof FAILURE_TEXT;

interface FailureScreenProps {
  cause: FailureCause;
  onRetry: () => void;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  return (
    <Screen header={<TabHeader title="Weight Journal" />}>
      <EmptyState
        illustration={<IconBadge icon={ShieldAlert} tone="notice" size={64} />}
        {...FAILURE_TEXT[cause]}
      >
        <Button label="Retry" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
