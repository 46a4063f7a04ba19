import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import colors from '@/constants/colors';
import { radius, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import IconButton from './IconButton';
import Text from './Text';

/** A bottom sheet, open while it is rendered. A `tall` one leaves scrolling to its content. */
export default function Sheet({ title, onClose, tall, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[!tall && common.fill, { minHeight: insets.top + space.xl }]}
        />
        <View style={[styles.sheet, tall && common.fill, { paddingBottom: insets.bottom }]}>
          <View style={[common.row, styles.header]}>
            <Text role="heading" variant="headline" style={common.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="inkSoft" onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[common.pageContent, common.stack]}
            >
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingVertical: space.md },
});
