import colors from '@/constants/colors';

export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

/** A swipe must not throw a practice away. */
export const LOCKED_SCREEN = { gestureEnabled: false };

const TAB_BAR_HEIGHT = 56;

export const tabOptions = (bottomInset) => ({
  headerShown: false,
  tabBarActiveTintColor: colors.accent,
  tabBarInactiveTintColor: colors.inkSoft,
  tabBarLabelPosition: 'below-icon',
  tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, borderColor: colors.hairline, elevation: 0 },
});
