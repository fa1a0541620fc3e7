import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { EpochDay } from '../../domain/dates/epochDay';
import type { ModalRoute } from '../../navigation/routes';

interface LogButtonsProps {
  /** Defaults to today. */
  day?: EpochDay;
  onOpenEditor: (route: ModalRoute) => void;
}

export function LogButtons({ day, onOpenEditor }: LogButtonsProps): ReactNode {
  return (
    <ButtonRow>
      <Button
        isInRow
        label="Log shot"
        icon={Plus}
        variant="dose"
        onPress={() => onOpenEditor({ name: 'injectionEditor', day })}
      />
      <Button
        isInRow
        label="Side effects"
        variant="doseMuted"
        onPress={() => onOpenEditor({ name: 'sideEffectEditor', day })}
      />
    </ButtonRow>
  );
}
