import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import colors from '@/constants/colors';
import { space } from '@/constants/sizes';
import { goBack } from '@/hooks/navigation';
import common from '@/styles/common.styles';
import IconButton from './IconButton';
import PageTitle from './PageTitle';

/**
 * A screen's frame: clear of the system bars and the keyboard, with `footer` pinned below content
 * that scrolls. With `scrolls={false}` the children fill it and bring their own title and scrolling.
 */
export default function Page({
  title,
  subtitle,
  hasBack,
  inTabs,
  scrolls = true,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[common.fill, { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom }]}
      >
        <View style={styles.bar}>
          {hasBack && <IconButton icon="arrow-back" label="Back" onPress={goBack} />}
        </View>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={common.pageContent}
          >
            {title ? <PageTitle title={title} subtitle={subtitle} /> : null}
            {children}
          </ScrollView>
        ) : (
          <View style={common.fill}>{children}</View>
        )}
        {footer ? <View style={[common.divided, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: space.lg, padding: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
