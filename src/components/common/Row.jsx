import { Pressable, StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/sizes';
import common from '@/styles/common.styles';
import Icon from './Icon';
import Text from './Text';

/** One line of a list. `children` sit at its end. */
export default function Row({
  icon,
  picture,
  title,
  detail,
  color,
  actionIcon,
  onPress,
  children,
  ...props
}) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={color ?? 'inkSoft'} /> : picture}
      <View style={common.fill}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="inkSoft">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View style={[common.row, styles.row]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [common.row, styles.row, pressed && common.pressed]}
      {...props}
    >
      {content}
      {actionIcon ? (
        <Icon name={actionIcon} color="accent" />
      ) : (
        <Icon name="chevron-forward" color="outline" size={size.smallIcon} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control + space.sm, paddingVertical: space.md },
});
