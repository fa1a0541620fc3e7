import { createFakeClock, type FakeClock } from '../fakes/createFakeClock';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { captureElement, downloadFile, focusElement, pickBrowserFile } from './browserAdapters';
import { BrowserTimePicker } from './BrowserTimePicker';
import { createWorkerSqlOpener } from './createWorkerSqlOpener';
import { PreviewSafeAreaProvider } from './PreviewSafeAreaProvider';
import { resolveSampleImageUri } from './samplePhotos';

const CLOCK_TICK_MS = 250;

interface PreviewOptions {
  clock: FakeClock;
  query: URLSearchParams;
  isPersistent: boolean;
}

/** Runs in real time, from the `now` query parameter if there is one. */
export function createPreviewClock(query: URLSearchParams): FakeClock {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  let lastTickMs = Date.now();
  const clock = createFakeClock(Date.parse(query.get('now') ?? '') || lastTickMs, timeZone);
  setInterval(() => {
    const elapsedMs = Date.now() - lastTickMs;
    lastTickMs += elapsedMs;
    clock.advanceTime(elapsedMs);
  }, CLOCK_TICK_MS);
  return clock;
}

export function createPreviewServices({
  clock,
  query,
  isPersistent,
}: PreviewOptions): FakeServices {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const services = createFakeServices({
    clock,
    crypto,
    openSqlDriver: createWorkerSqlOpener(isPersistent),
    regionSettings: {
      countryCode: new Intl.Locale(locale).maximize().region ?? 'US',
      decimalSeparator: (1.5).toLocaleString().charAt(1),
      uses24HourClock: !hour12,
    },
    resolveImageUri: resolveSampleImageUri,
    onExport: downloadFile,
  });

  const systemScheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  services.display.updateSettings({
    colorScheme: (query.get('scheme') ?? systemScheme) === 'dark' ? 'dark' : 'light',
    fontScale: Number(query.get('fontScale') ?? 1),
  });

  return {
    ...services,
    fileStore: { ...services.fileStore, pickFile: pickBrowserFile },
    SafeAreaProvider: PreviewSafeAreaProvider,
    screenReader: { ...services.screenReader, focusView: focusElement },
    timePicker: { presentation: 'inline', Component: BrowserTimePicker },
    viewCapture: { capturePng: captureElement },
  };
}
