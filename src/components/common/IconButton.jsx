import { Pressable, StyleSheet } from 'react-native';
import { size } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Icon from './Icon';

export default function IconButton({ icon, label, color, disabled, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        common.centred,
        styles.button,
        pressed && common.pressed,
        disabled && common.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ button: { width: size.touch, height: size.touch } });
