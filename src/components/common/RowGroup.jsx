import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import common from '@/styles/common.styles';
import Card from './Card';

/** A card of rows with hairlines between them. */
export default function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && common.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 0 } });
