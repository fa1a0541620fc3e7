import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ModalHeader } from '../../components/ModalHeader';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ImportProgress } from './useFileImport';

const READING_TEXT = { title: 'Reading your file', message: 'Nothing is added until you confirm.' };
const SAVING_TEXT = { title: 'Adding to your journal', message: 'Keep the app open for a moment.' };

export function ProgressStep({ phase, percent }: ImportProgress): ReactNode {
  const text = phase === 'saving' ? SAVING_TEXT : READING_TEXT;
  return (
    <Screen header={<ModalHeader title="Import" />}>
      <EmptyState illustration={<IconBadge icon={FileDown} size={64} />} {...text}>
        <ProgressBar label={text.title} percent={percent} />
        <Text aria-hidden preset="caption" color="textMuted" align="center">
          {`${Math.round(percent)}%`}
        </Text>
      </EmptyState>
    </Screen>
  );
}
