import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { renderPaperIcon } from '@/components/common/Icon';
import type { DatePickerProps } from '@/components/date-picker/DatePickerProps';
import { FONT_SOURCES } from '@/constants/fonts';
import { createPaperTheme } from '@/constants/libraryThemes';
import { FocusViewContext } from '@/hooks/presentation/useInitialFocus';
import type { FocusView } from '@/hooks/presentation/useInitialFocus';
import { useTheme } from '@/hooks/presentation/useTheme';
import { useInitialization } from '@/hooks/useInitialization';
import { StoresContext } from '@/hooks/useStores';
import { MigrationErrorScreen } from '@/screens/MigrationErrorScreen';
import { RenderErrorScreen } from '@/screens/RenderErrorScreen';
import type { Services } from '@/services/Services';

import { AppShell } from './AppShell';

const PAPER_SETTINGS = { icon: renderPaperIcon };

export interface AppProps {
  /** Must keep its identity: a new object opens storage again. */
  services: Services;
  DatePicker: ComponentType<DatePickerProps>;
  /** Moves screen-reader focus. */
  focusView: FocusView;
}

/** Renders nothing, behind the splash screen, until the fonts and Rack have loaded. */
function AppContent({ services, DatePicker }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [initialization, retryInitialization] = useInitialization(services);
  const isLoading = initialization.status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (initialization.status === 'error') {
    return <MigrationErrorScreen {...initialization} onRetry={retryInitialization} />;
  }
  return (
    <StoresContext value={initialization.stores}>
      <AppShell DatePicker={DatePicker} />
    </StoresContext>
  );
}

export function App(props: AppProps): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <FocusViewContext value={props.focusView}>
              <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={hideSplashScreen}>
                <AppContent {...props} />
              </ErrorBoundary>
            </FocusViewContext>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
