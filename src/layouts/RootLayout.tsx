import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ErrorState } from '../components/ui/ErrorState';
import { AccountProvider } from '../contexts/AccountContext';
import { SessionProvider } from '../contexts/SessionContext';
import { useTheme } from '../contexts/ThemeContext';
import { useLaunch } from '../hooks/app/useLaunch';
import { RootNavigator } from './RootNavigator';

export function RootLayout(): ReactElement {
  const { colors } = useTheme();
  const launch = useLaunch();

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => <ErrorState kind="crash" onRetry={resetErrorBoundary} />}
      >
        {launch.status === 'failed' && <ErrorState kind="launchFailed" onRetry={launch.retry} />}
        {launch.status === 'ready' && (
          <SessionProvider value={launch.session}>
            <AccountProvider account={launch.session.account}>
              <RootNavigator />
            </AccountProvider>
          </SessionProvider>
        )}
      </ErrorBoundary>
    </View>
  );
}
