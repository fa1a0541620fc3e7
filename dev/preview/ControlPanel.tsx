import type { ReactNode } from 'react';
import type { PhotoPermission } from '../../src/services/PhotoLibrary';
import type { FakeServices } from '../fakes/createFakeServices';
import { SCENARIOS } from '../scenarios/scenarios';
import { HealthControls } from './HealthControls';
import { NotificationControls } from './NotificationControls';
import { SelectControl } from './SelectControl';

const OWN_JOURNAL = 'my journal (saved)';
const PHOTO_TEST_ID_PREFIX = 'photo-';

interface ControlPanelProps {
  services: FakeServices;
  query: URLSearchParams;
}

function findVisibleAssetId(): string | undefined {
  return [...document.querySelectorAll<HTMLElement>(`[data-testid^="${PHOTO_TEST_ID_PREFIX}"]`)]
    .find((element) => !element.closest('[aria-hidden="true"]'))
    ?.dataset.testid?.slice(PHOTO_TEST_ID_PREFIX.length);
}

/** A change that happens outside the app on a phone is followed by a return to the foreground. */
export function ControlPanel({ services, query }: ControlPanelProps): ReactNode {
  const { appLifecycle, clock, display, photoLibrary, sqlFaults } = services;

  function deleteVisiblePhoto(): void {
    photoLibrary.deletePhoto(findVisibleAssetId() ?? '');
    appLifecycle.emitForeground();
  }

  function setPhotoPermission(permission: PhotoPermission): void {
    photoLibrary.state.permission = permission;
    appLifecycle.emitForeground();
  }

  return (
    <>
      <h1>Weight Journal</h1>
      <SelectControl
        label="Scenario"
        options={[OWN_JOURNAL, ...Object.keys(SCENARIOS)]}
        initialValue={query.get('scenario') ?? OWN_JOURNAL}
        onChange={(name) =>
          window.location.assign(name === OWN_JOURNAL ? '.' : `?scenario=${name}`)
        }
      />
      <SelectControl
        label="Color scheme"
        options={['light', 'dark']}
        initialValue={display.getColorScheme()}
        onChange={(colorScheme) => display.updateSettings({ colorScheme })}
      />
      <SelectControl
        label="Text scale"
        options={['1', '1.3', '1.6']}
        initialValue={String(display.getFontScale())}
        onChange={(fontScale) => display.updateSettings({ fontScale: Number(fontScale) })}
      />
      <SelectControl
        label="Photo permission"
        options={['undetermined', 'granted', 'limited', 'denied']}
        initialValue={photoLibrary.state.permission}
        onChange={setPhotoPermission}
      />
      <NotificationControls services={services} />
      <HealthControls services={services} />
      <button onClick={() => clock.advanceDays(1)}>Advance the date by a day</button>
      <button onClick={deleteVisiblePhoto}>Delete the first visible photo from the library</button>
      <button onClick={sqlFaults.failNextWrite}>Fail the next write</button>
    </>
  );
}
