import { ScrollView, View } from 'react-native';
import Text from '@/components/common/Text';
import common from '@/styles/common.styles';
import styles from '@/styles/sensors.styles';

/** Fills a flex box with one message that reads from the mat, and pins `actions` below it. */
export default function BigMessage({ picture, title, message, actions, children }) {
  return (
    <View style={common.fill}>
      <ScrollView contentContainerStyle={styles.stage}>
        {picture}
        <View aria-live="polite" style={styles.stageWords}>
          <Text role="heading" variant="title" style={common.centredText}>
            {title}
          </Text>
          <Text variant="heading" color="inkSoft" style={styles.stageMessage}>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
      {actions ? <View style={styles.stageActions}>{actions}</View> : null}
    </View>
  );
}
