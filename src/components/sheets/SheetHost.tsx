import {
  createContext,
  Fragment,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../services/useRequiredContext';

type CloseSheet<Result> = (result?: Result) => void;

/** Resolves to the value that the sheet passes to `closeSheet`, or undefined if it is dismissed. */
type ShowSheet = <Result>(
  renderSheet: (closeSheet: CloseSheet<Result>) => ReactNode,
) => Promise<Result | undefined>;

interface SheetControls {
  showSheet: ShowSheet;
  dismissSheet: () => void;
}

const SheetContext = createContext<SheetControls | undefined>(undefined);

export function useSheet(): ShowSheet {
  return useRequiredContext(SheetContext, 'SheetContext').showSheet;
}

/** Returns a function that dismisses the current sheet, if there is one. */
export function useSheetDismissal(): () => void {
  return useRequiredContext(SheetContext, 'SheetContext').dismissSheet;
}

/** Shows one sheet at a time above the tabs and modals. A new sheet dismisses the current one. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<{ key: number; element: ReactNode }>();
  const lastSheetRef = useRef<{ key: number; closeSheet: () => void }>(undefined);

  const controls = useMemo<SheetControls>(() => {
    function dismissSheet(): void {
      lastSheetRef.current?.closeSheet();
    }
    const showSheet: ShowSheet = (renderSheet) =>
      new Promise((resolve) => {
        dismissSheet();
        const key = (lastSheetRef.current?.key ?? 0) + 1;
        const closeSheet: Parameters<typeof renderSheet>[0] = (result) => {
          setSheet((currentSheet) => (currentSheet?.key === key ? undefined : currentSheet));
          resolve(result);
        };
        lastSheetRef.current = { key, closeSheet };
        Keyboard.dismiss();
        setSheet({ key, element: renderSheet(closeSheet) });
      });
    return { showSheet, dismissSheet };
  }, []);

  return (
    <SheetContext value={controls}>
      <View aria-hidden={sheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && <Fragment key={sheet.key}>{sheet.element}</Fragment>}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
