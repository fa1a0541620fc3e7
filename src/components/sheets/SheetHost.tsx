import {
  createContext,
  Fragment,
  useCallback,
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

const SheetContext = createContext<ShowSheet | undefined>(undefined);

export function useSheet(): ShowSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}

/** Shows one sheet at a time above the tabs and modals. A new sheet dismisses the current one. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<{ key: number; element: ReactNode }>();
  const lastSheetRef = useRef<{ key: number; dismissSheet: () => void }>(undefined);

  const showSheet = useCallback<ShowSheet>(
    (renderSheet) =>
      new Promise((resolve) => {
        lastSheetRef.current?.dismissSheet();
        const key = (lastSheetRef.current?.key ?? 0) + 1;
        lastSheetRef.current = { key, dismissSheet: () => resolve(undefined) };
        const element = renderSheet((result) => {
          setSheet((currentSheet) => (currentSheet?.key === key ? undefined : currentSheet));
          resolve(result);
        });
        Keyboard.dismiss();
        setSheet({ key, element });
      }),
    [],
  );

  return (
    <SheetContext value={showSheet}>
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
