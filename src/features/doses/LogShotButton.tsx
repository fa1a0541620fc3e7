import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useProfile } from '../../database/useJournal';
import { useNavigation } from '../../navigation/useNavigation';
import { useDoseStatus } from './useDoseStatus';

/** Hidden after a completed taper. The Doses tab still logs an injection. */
export function LogShotButton(): ReactNode {
  const { openModal } = useNavigation();
  const { glp1Mode } = useProfile();
  const status = useDoseStatus();
  if (!glp1Mode || status?.isOffGlp1) {
    return null;
  }
  return (
    <Button
      isInRow
      label="Log shot"
      icon={Syringe}
      variant="doseMuted"
      onPress={() => openModal({ name: 'injectionEditor' })}
    />
  );
}
