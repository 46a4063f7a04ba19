import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '@/components/common/Icon';
import common from '@/styles/common.styles';
import styles from '@/styles/designer.styles';

const MOVES = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A row with a drag handle. `drag` is shared by the rows: null, or `{ from, to, offset }`. */
export default function DraggableStep({ name, index, count, drag, onMove, children }) {
  const height = useSharedValue(1);

  const within = (position) => {
    'worklet';
    return Math.min(count - 1, Math.max(0, position));
  };

  function drop(to) {
    if (to !== index) onMove(index, to);
    drag.set(null);
  }

  // Starting at once keeps the page from scrolling instead.
  const pan = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      drag.set({
        from: index,
        to: within(index + Math.round(translationY / height.get())),
        offset: translationY,
      });
    })
    .onFinalize((_event, wasCompleted) =>
      scheduleOnRN(drop, (wasCompleted ? drag.get()?.to : null) ?? index),
    );

  const position = useAnimatedStyle(() => {
    const { from, to, offset } = drag.get() ?? { from: -1, to: -1, offset: 0 };
    if (index === from) return { zIndex: 1, transform: [{ translateY: offset }] };
    const makesRoom = index >= Math.min(from, to) && index <= Math.max(from, to);
    return {
      zIndex: 0,
      transform: [{ translateY: makesRoom ? Math.sign(from - to) * height.get() : 0 }],
    };
  });

  return (
    <Animated.View
      style={position}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <View style={styles.step}>
        {children}
        <GestureDetector gesture={pan}>
          <View
            accessible
            role="img"
            aria-label={`Reorder ${name}, ${index + 1} of ${count}`}
            accessibilityActions={MOVES}
            onAccessibilityAction={({ nativeEvent }) =>
              drop(within(index + (nativeEvent.actionName === 'moveUp' ? -1 : 1)))
            }
            style={[common.centred, styles.handle]}
          >
            <Icon name="reorder-three" color="inkSoft" size={26} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}
