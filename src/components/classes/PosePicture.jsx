import { View } from 'react-native';
import Figure from '@/components/figure/Figure';
import styles from '@/styles/classes.styles';
import common from '@/styles/common.styles';

/** The figure on a tinted ground. `size` is thumbnail, cover or hero. */
export default function PosePicture({ pose, size = 'thumbnail' }) {
  return (
    <View style={styles[size]}>{pose ? <Figure pose={pose} style={common.fill} /> : null}</View>
  );
}
