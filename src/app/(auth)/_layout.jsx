import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/styles/navigation.styles';

export default function AuthLayout() {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="welcome" />
      <Stack.Screen name="code" />
    </Stack>
  );
}
