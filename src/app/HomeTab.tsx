import type { ReactNode } from 'react';
import { HealthSourceRow } from '../components/health/HealthSourceRow';
import { BackupReminder } from '../features/backup/BackupReminder';
import { RestoreRow } from '../features/backup/RestoreRow';
import { CompareButton } from '../features/compare/CompareButton';
import { LastShotCard } from '../features/doses/LastShotCard';
import { LogShotButton } from '../features/doses/LogShotButton';
import { HomeScreen } from '../features/home/HomeScreen';
import { FileImportRow } from '../features/import/FileImportRow';
import { MilestoneOffer } from '../features/shareCard/MilestoneOffer';
import { ShareCardButton } from '../features/shareCard/ShareCardButton';
import { StorySection } from '../features/stories/StorySection';
import { LogTaperDayButton } from '../features/taper/LogTaperDayButton';
import { TaperCard } from '../features/taper/TaperCard';

export function HomeTab(): ReactNode {
  return (
    <HomeScreen
      headerActions={
        <>
          <CompareButton />
          <ShareCardButton />
        </>
      }
      medicationButtons={
        <>
          <LogShotButton />
          <LogTaperDayButton />
        </>
      }
      medicationCards={
        <>
          <LastShotCard />
          <TaperCard />
        </>
      }
      historyRows={
        <>
          <HealthSourceRow />
          <FileImportRow />
          <RestoreRow />
        </>
      }
      milestoneOffer={<MilestoneOffer />}
      closingSections={
        <>
          <BackupReminder />
          <StorySection />
        </>
      }
    />
  );
}
