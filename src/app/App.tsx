import { useRef, type ReactNode } from 'react';
import { StatusBar, type HostInstance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { Services } from '../services/Services';
import { LastPressedViewContext } from '../services/useFocusRestoration';
import { ServicesContext, useServices } from '../services/useServices';
import { ThemeProvider } from '../theme/ThemeProvider';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { DatabaseProvider } from './DatabaseProvider';
import { FailureScreen } from './FailureScreen';
import { JournalRoot } from './JournalRoot';

export function App({ services }: { services: Services }): ReactNode {
  const lastPressedViewRef = useRef<HostInstance>(null);
  return (
    <ServicesContext value={services}>
      <LastPressedViewContext value={lastPressedViewRef}>
        <ThemeProvider>
          <ThemedApp />
        </ThemeProvider>
      </LastPressedViewContext>
    </ServicesContext>
  );
}

function ThemedApp(): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { SafeAreaProvider } = useServices();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary
            renderFallback={(retryRender) => <FailureScreen cause="render" onRetry={retryRender} />}
          >
            <DatabaseProvider>
              <JournalRoot />
            </DatabaseProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
