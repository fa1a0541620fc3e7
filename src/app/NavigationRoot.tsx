import { useMemo, useReducer, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSheetDismissal } from '../components/sheets/SheetHost';
import { useProfile } from '../database/useJournal';
import { INITIAL_NAVIGATION_STATE, reduceNavigation } from '../navigation/reduceNavigation';
import { NavigationContext, type Navigation } from '../navigation/useNavigation';
import { JournalTasks } from './backgroundTasks';
import { ModalHost } from './ModalHost';
import { Onboarding } from './Onboarding';
import { TabNavigator } from './TabNavigator';

export function NavigationRoot(): ReactNode {
  const { isOnboarded } = useProfile();
  const dismissSheet = useSheetDismissal();
  const [{ tabKey, modals }, dispatchAction] = useReducer(
    reduceNavigation,
    INITIAL_NAVIGATION_STATE,
  );
  const navigation = useMemo<Navigation>(
    () => ({
      openModal: (route) => {
        // A deep link or a notification can arrive while a sheet is open.
        dismissSheet();
        Keyboard.dismiss();
        dispatchAction({ type: 'openModal', route });
      },
      selectTab: (selectedTabKey) => {
        Keyboard.dismiss();
        dispatchAction({ type: 'selectTab', tabKey: selectedTabKey });
      },
    }),
    [dismissSheet],
  );

  return (
    <NavigationContext value={navigation}>
      {isOnboarded && <JournalTasks />}
      <ModalHost modals={modals} dispatchAction={dispatchAction}>
        {isOnboarded ? <TabNavigator tabKey={tabKey} /> : <Onboarding />}
      </ModalHost>
    </NavigationContext>
  );
}
