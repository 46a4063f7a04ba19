import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import StartFailure from '@/components/shell/StartFailure';
import { useAccess } from '@/hooks/useAccess';
import { LOCKED_SCREEN, STACK_OPTIONS } from '@/styles/navigation.styles';

export { default as ErrorBoundary } from '@/components/shell/UnexpectedError';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const access = useAccess();
  const isStarting = access === 'starting';

  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  if (isStarting) return null;
  if (access === 'unreadable') return <StartFailure />;
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={access === 'home'}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="class/[id]" />
          <Stack.Screen name="practice/[classId]" options={LOCKED_SCREEN} />
          <Stack.Screen name="session/summary" options={LOCKED_SCREEN} />
          <Stack.Screen name="session/[id]" />
          <Stack.Screen name="designer/[id]" />
          <Stack.Screen name="sensors/index" />
          <Stack.Screen name="sensors/pair" />

          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={access !== 'signedOut'}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={access === 'signedOut'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Screen name="your-data" />
      </Stack>
    </>
  );
}
