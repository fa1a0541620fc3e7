import type { Dispatch, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ModalEntry, NavigationAction } from '../navigation/reduceNavigation';
import { ScreenVisibilityContext } from '../navigation/useNavigation';
import { ModalLayer } from './ModalLayer';

interface ModalHostProps {
  modals: readonly ModalEntry[];
  dispatchAction: Dispatch<NavigationAction>;
  children: ReactNode;
}

/**
 * Renders the stack as views above `children`. It does not use `<Modal>`, because iOS cannot
 * present sibling modals and closes a share sheet together with the modal beneath it.
 */
export function ModalHost({ modals, dispatchAction, children }: ModalHostProps): ReactNode {
  const isCovered = modals.length > 0;
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.base}>
        <ScreenVisibilityContext value={!isCovered}>{children}</ScreenVisibilityContext>
      </View>
      {modals.map((entry) => (
        <ModalLayer
          key={entry.key}
          entry={entry}
          isTop={entry === modals.at(-1)}
          dispatchAction={dispatchAction}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  base: { flex: 1 },
});
