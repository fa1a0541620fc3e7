import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigation } from '../navigation/useNavigation';
import { Button } from './Button';

export function AddWeighInButton({ isInRow }: { isInRow?: boolean }): ReactNode {
  const { openModal } = useNavigation();
  return (
    <Button
      label="Add weigh-in"
      icon={Plus}
      isInRow={isInRow}
      onPress={() => openModal({ name: 'weighInEditor' })}
    />
  );
}
