import type { Journal } from '../../src/domain/records/journal';
import type { FakeServices } from '../fakes/createFakeServices';

declare global {
  interface Window {
    /** Lets browser tests and screenshot scripts control the fakes. */
    previewServices: FakeServices;
    /** Set by a script before the page loads, to start with a journal that no scenario provides. */
    previewJournal?: Journal;
  }
}
