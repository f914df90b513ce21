import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useStore } from 'zustand';
import { UserContext } from '../context/UserContext';
import { useRuntime } from '../hooks/useRuntime';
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
  const { status, user } = useStore(useRuntime().sessionStore);
  if (status === 'restoring') return null;

  return (
    <NavigationContainer
      key={status}
      ref={navigationRef}
      theme={getNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {status === 'signedIn' ? (
        <UserContext value={user}>
          <MainStack />
        </UserContext>
      ) : (
        <AuthStack />
      )}
    </NavigationContainer>
  );
}
