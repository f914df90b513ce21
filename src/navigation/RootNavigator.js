import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { DoubleTapOverlay } from '../components/ui';
import { UserContext } from '../context/UserContext';
import { useSessionState } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import AuthStack from './AuthStack';
import MainStack from './MainStack';
import { navigationRef } from './navigationRef';

function getNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}

export default function RootNavigator({ onReady }) {
  const theme = useTheme();
  const { status, user } = useSessionState();
  if (status === 'restoring') return null;

  return (
    <NavigationContainer key={status} ref={navigationRef} theme={getNavigationTheme(theme)} onReady={onReady}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {status === 'signedIn' ? (
        <UserContext value={user}>
          <MainStack />
        </UserContext>
      ) : (
        <AuthStack />
      )}
      <DoubleTapOverlay />
    </NavigationContainer>
  );
}
