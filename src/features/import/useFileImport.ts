import { useState } from 'react';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useWrite } from '../../components/useWrite';
import {
  importRecords,
  undoImport,
  type ImportChanges,
} from '../../database/operations/importOperations';
import { useDatabase } from '../../database/useJournal';
import { buildImportPreview, type ImportPreview } from '../../domain/import/buildImportPreview';
import { validateMapping } from '../../domain/import/mapping/validateMapping';
import type { ReportProgress } from '../../domain/import/processInBatches';
import { readImportFile, type MappedTable } from '../../domain/import/readImportFile';
import { REFUSALS, type Refusal } from '../../domain/import/refusals';
import { getCurrentTimestamp } from '../../services/Clock';
import type { PickedFile } from '../../services/FileStore';
import { useServices } from '../../services/useServices';
import { useCommaQuestion } from './useCommaQuestion';

/** A smaller file is read too quickly for a progress screen to be seen. */
const MIN_PROGRESS_FILE_BYTES = 100_000;
/** The part of the progress bar that each phase fills. */
const PERCENT_RANGES = { reading: [0, 40], parsing: [40, 100], saving: [0, 100] } as const;

export interface LoadedFile extends MappedTable {
  fileName: string;
}

export interface ImportProgress {
  phase: keyof typeof PERCENT_RANGES;
  percent: number;
}

type ImportStep =
  | { name: 'source'; refusal?: Refusal }
  | { name: 'mapping'; file: LoadedFile; previousStep: ImportStep }
  | { name: 'preview'; file: LoadedFile; preview: ImportPreview }
  | { name: 'result'; changes: ImportChanges; previousStep: ImportStep };

const SOURCE_STEP: ImportStep = { name: 'source' };

interface FileImport {
  step: ImportStep;
  /** Set while a long task runs. */
  progress: ImportProgress | undefined;
  isBusy: boolean;
  chooseFile: () => Promise<void>;
  editMapping: (file: LoadedFile) => void;
  applyMapping: (file: LoadedFile) => Promise<void>;
  confirmImport: (preview: ImportPreview) => Promise<void>;
  revertImport: (changes: ImportChanges) => Promise<void>;
  showPreviousStep: () => void;
}

export function useFileImport(): FileImport {
  const { clock, fileStore } = useServices();
  const database = useDatabase();
  const runWrite = useWrite();
  const chooseReading = useCommaQuestion();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<ImportStep>(SOURCE_STEP);
  const [progress, setProgress] = useState<ImportProgress>();

  function createProgressReporter(phase: ImportProgress['phase']): ReportProgress {
    const [startPercent, endPercent] = PERCENT_RANGES[phase];
    return (fraction) => {
      setProgress({ phase, percent: startPercent + fraction * (endPercent - startPercent) });
      return new Promise((resolve) => setTimeout(resolve, 0));
    };
  }

  function runWithProgress(task: () => Promise<void>): Promise<void> {
    return runTask(() => task().finally(() => setProgress(undefined)));
  }

  async function previewFile(file: LoadedFile): Promise<void> {
    const context = {
      now: getCurrentTimestamp(clock),
      timeZone: clock.timeZone,
      storedRecords: database.getJournal(),
    };
    const preview = await buildImportPreview(file, context, createProgressReporter('parsing'));
    setStep({ name: 'preview', file, preview });
  }

  async function loadFile(pickedFile: PickedFile): Promise<void> {
    const reportProgress = createProgressReporter('reading');
    if (pickedFile.sizeBytes >= MIN_PROGRESS_FILE_BYTES) {
      await reportProgress(0);
    }
    const result = await readImportFile(pickedFile, reportProgress);
    if ('refusal' in result) {
      setStep({ name: 'source', refusal: result.refusal });
      return;
    }
    const reading = 'table' in result ? result : await chooseReading(result);
    if (!reading) {
      return;
    }
    const file = { ...reading, fileName: pickedFile.name };
    if (Object.keys(validateMapping(file.table, file.mapping)).length > 0) {
      setStep({ name: 'mapping', file, previousStep: SOURCE_STEP });
      return;
    }
    await previewFile(file);
  }

  async function chooseFile(): Promise<void> {
    const pickedFile = await fileStore
      .pickFile()
      .catch(() => setStep({ name: 'source', refusal: REFUSALS.unreadable }));
    if (pickedFile) {
      await loadFile(pickedFile);
    }
  }

  async function saveRecords(preview: ImportPreview): Promise<void> {
    let changes: ImportChanges | undefined;
    const isSaved = await runWrite(async (transaction) => {
      changes = await importRecords(transaction, preview, createProgressReporter('saving'));
    }, 'Added to your journal');
    if (isSaved && changes) {
      setStep({ name: 'result', changes, previousStep: step });
    }
  }

  function showPreviousStep(): void {
    setStep('previousStep' in step ? step.previousStep : SOURCE_STEP);
  }

  async function revertImport(changes: ImportChanges): Promise<void> {
    if (await runWrite((transaction) => undoImport(transaction, changes), 'Import undone')) {
      showPreviousStep();
    }
  }

  return {
    step,
    progress,
    isBusy: isRunning,
    chooseFile: () => runWithProgress(chooseFile),
    editMapping: (file) => setStep({ name: 'mapping', file, previousStep: step }),
    applyMapping: (file) => runWithProgress(() => previewFile(file)),
    confirmImport: (preview) => runWithProgress(() => saveRecords(preview)),
    revertImport: (changes) => runTask(() => revertImport(changes)),
    showPreviousStep,
  };
}
