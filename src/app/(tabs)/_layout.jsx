import { Tabs, router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '@/components/common/Icon';
import { useUnsavedPractice } from '@/hooks/usePractice';
import { tabOptions } from '@/styles/navigation.styles';

const TABS = [
  { name: 'index', title: 'Classes', icon: 'body' },
  { name: 'timeline', title: 'Timeline', icon: 'analytics' },
  { name: 'designer', title: 'Designer', icon: 'create' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export default function TabsLayout() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasUnsavedPractice = useUnsavedPractice() !== null;

  useEffect(() => {
    if (isFocused && hasUnsavedPractice) router.navigate('/session/summary');
  }, [isFocused, hasUnsavedPractice]);

  return (
    <Tabs screenOptions={tabOptions(insets.bottom)}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'accent' : 'inkSoft'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
