import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { RuntimeContext } from './src/context/RuntimeContext';
import { i18n } from './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import { FONT_FILES } from './src/theme/typography';

/** `onReady` is called when the first screen has rendered. */
export default function App({ runtime, onReady }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });

  useEffect(() => {
    runtime.session.restoreSession();
  }, [runtime]);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={runtime.queryClient}>
              <ErrorBoundary onError={onReady}>
                <RootNavigator onReady={onReady} />
                <ToastHost />
              </ErrorBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
