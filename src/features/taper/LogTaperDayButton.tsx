import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useCurrentTaper } from '../../components/doses/useCurrentTaper';
import { isCheckInOffered } from '../../domain/taper/taperStatus';
import { useNavigation } from '../../navigation/useNavigation';

export function LogTaperDayButton(): ReactNode {
  const { openModal } = useNavigation();
  return (
    isCheckInOffered(useCurrentTaper()) && (
      <Button
        isInRow
        label="Log taper day"
        variant="doseMuted"
        onPress={() => openModal({ name: 'taperCheckInEditor' })}
      />
    )
  );
}
