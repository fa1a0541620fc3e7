import type { ReactNode } from 'react';
import { PhotoStateProvider } from '../components/photos/PhotoStateProvider';
import { SheetHost } from '../components/sheets/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { ProfileContext, useRecords } from '../database/useJournal';
import { WelcomeScreen } from '../features/onboarding/WelcomeScreen';
import { DeviceTasks } from './backgroundTasks';
import { LocaleProvider } from './LocaleProvider';
import { NavigationRoot } from './NavigationRoot';

/** The disclaimer gate: a profile exists only once the disclaimer has been accepted. */
export function JournalRoot(): ReactNode {
  const [profile] = useRecords('profiles');
  return (
    <LocaleProvider unit={profile?.unit}>
      <DeviceTasks />
      <ToastHost>
        {profile ? (
          <ProfileContext value={profile}>
            <PhotoStateProvider>
              <SheetHost>
                <NavigationRoot />
              </SheetHost>
            </PhotoStateProvider>
          </ProfileContext>
        ) : (
          <SheetHost>
            <WelcomeScreen />
          </SheetHost>
        )}
      </ToastHost>
    </LocaleProvider>
  );
}
