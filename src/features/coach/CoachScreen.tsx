import CalendarX from 'lucide-react-native/icons/calendar-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { AddWeighInButton } from '../../components/AddWeighInButton';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconBadge } from '../../components/IconBadge';
import { ModalHeader } from '../../components/ModalHeader';
import { Screen } from '../../components/Screen';
import { CaptureFrame } from '../../components/sharing/CaptureFrame';
import { useCardCapture } from '../../components/sharing/useCardCapture';
import { useFileSharing } from '../../components/sharing/useFileSharing';
import { formatCoachCsv } from '../../domain/coach/formatCoachCsv';
import { CSV_MIME_TYPE } from '../../domain/export/formatJournalCsv';
import { getCurrentTimestamp, type Clock } from '../../services/Clock';
import type { FileContent } from '../../services/FileStore';
import { useServices } from '../../services/useServices';
import { CoachCard } from './CoachCard';
import { RangeControls } from './RangeControls';
import { SectionChips } from './SectionChips';
import { useCoachSummary } from './useCoachSummary';

const MIN_SUMMARY_HEIGHT = 280;

/** Includes the time, so that a later summary never replaces a file that another app still reads. */
function createBaseFileName(clock: Clock): string {
  const localTimeText = getCurrentTimestamp(clock).slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
  return `coach-summary-${localTimeText.replace('T', '-').replaceAll(':', '')}`;
}

function EmptyRange(): ReactNode {
  return (
    <EmptyState
      illustration={<IconBadge icon={CalendarX} size={64} />}
      title="Nothing on these dates"
      message="Add a weigh-in, or choose a longer range to look further back."
    >
      <AddWeighInButton />
    </EmptyState>
  );
}

function EmptySelection(): ReactNode {
  return (
    <EmptyState
      illustration={<IconBadge icon={ListChecks} size={64} />}
      title="Choose what to include"
      message="Pick at least one section above. What you leave out stays on your phone."
    />
  );
}

export function CoachScreen(): ReactNode {
  const summary = useCoachSummary();
  const { records, sections, offeredSections, hasContent } = summary;
  const { clock } = useServices();
  const capture = useCardCapture({ minHeight: MIN_SUMMARY_HEIGHT });
  const { isSharing, shareFiles } = useFileSharing();
  const hasRecords = offeredSections.length > 0;

  async function createFiles(): Promise<FileContent[]> {
    const baseName = createBaseFileName(clock);
    const image = await capture.captureImage(`${baseName}.png`);
    const bytes = new TextEncoder().encode(formatCoachCsv(records, sections));
    return [image, { name: `${baseName}.csv`, mimeType: CSV_MIME_TYPE, bytes }];
  }

  return (
    <Screen
      header={<ModalHeader title="Coach summary" />}
      footer={
        hasRecords && (
          <Button
            label="Share image and CSV"
            icon={Share}
            isBusy={isSharing}
            isDisabled={!hasContent}
            onPress={() => shareFiles(createFiles)}
          />
        )
      }
    >
      <RangeControls
        choice={summary.rangeChoice}
        range={records.range}
        bounds={summary.journalRange}
        onChange={summary.setRangeChoice}
      />
      {hasRecords ? (
        <SectionChips
          offeredSections={offeredSections}
          sections={sections}
          onToggle={summary.toggleSection}
        />
      ) : (
        <EmptyRange />
      )}
      {hasRecords && !hasContent && <EmptySelection />}
      {hasContent && (
        <CaptureFrame capture={capture}>
          <CoachCard records={records} sections={sections} />
        </CaptureFrame>
      )}
    </Screen>
  );
}
