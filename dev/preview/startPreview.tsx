import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../src/app/App';
import type { Journal } from '../../src/domain/records/journal';
import { getCurrentTimestamp, type Clock } from '../../src/services/Clock';
import { buildScenarioJournal, isScenarioName, SCENARIOS } from '../scenarios/scenarios';
import { seedDatabase } from '../scenarios/seedDatabase';
import { addSampleHealthHistory } from './addSampleHealthHistory';
import { ControlPanel } from './ControlPanel';
import { createPreviewClock, createPreviewServices } from './createPreviewServices';
import { makeHiddenScreensInert } from './makeHiddenScreensInert';
import { listLibraryPhotos } from './samplePhotos';

const query = new URLSearchParams(window.location.search);

function createRootById(elementId: string): Root {
  const element = document.getElementById(elementId);
  if (!element) {
    throw new Error(`index.html has no element with id ${elementId}`);
  }
  return createRoot(element);
}

function buildRequestedJournal(clock: Clock): Journal | undefined {
  const scenarioName = query.get('scenario') ?? '';
  return isScenarioName(scenarioName)
    ? buildScenarioJournal(SCENARIOS[scenarioName], getCurrentTimestamp(clock))
    : window.previewJournal;
}

/** Resolves once no other tab has the persistent database open, and holds the lock until unload. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('journal-database', () => new Promise(() => resolve()));
  });
}

export async function startPreview(): Promise<void> {
  const phoneRoot = createRootById('phone');
  const clock = createPreviewClock(query);
  const journal = buildRequestedJournal(clock);
  const services = createPreviewServices({ clock, query, isPersistent: !journal });
  services.photoLibrary.state.photos = listLibraryPhotos(journal, clock);
  addSampleHealthHistory(services, journal);
  window.previewServices = services;

  if (journal) {
    await seedDatabase(services, journal);
  } else {
    services.photoLibrary.state.permission = 'undetermined';
    const messageTimer = setTimeout(
      () =>
        phoneRoot.render('This journal is open in another tab. Close that tab to continue here.'),
      1000,
    );
    await acquireDatabaseLock();
    clearTimeout(messageTimer);
  }
  if (query.has('failOpen')) {
    services.sqlFaults.failStatementOnce(() => true);
  }

  makeHiddenScreensInert();
  performance.mark('launch');
  phoneRoot.render(<App services={services} />);
  createRootById('controls').render(<ControlPanel services={services} query={query} />);
}
