import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';
import { useReminders } from './useReminders';

export function RemindersRow(): ReactNode {
  const { openModal } = useNavigation();
  const enabledCount = useReminders().filter(({ enabled }) => enabled).length;
  return (
    <ListRow
      icon={Bell}
      title="Reminders"
      value={enabledCount === 0 ? 'Off' : `${enabledCount} on`}
      onPress={() => openModal({ name: 'reminders' })}
    />
  );
}
