import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from '@/hooks/useServices';
import routes from './routes';

export default function Root({ services }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries}>
        <GestureHandlerRootView>
          <ExpoRoot context={routes} />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
