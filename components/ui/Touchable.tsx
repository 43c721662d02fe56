import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

// Shared by all controls, because the second tap often lands on the screen that the first opened.
let previousTap = { timeMs: 0, pageX: 0, pageY: 0, allowsRepeat: false };

/** Records the tap and returns whether it acts. A double tap acts only between repeatable controls. */
function acceptTap(
  { nativeEvent: { pageX, pageY } }: GestureResponderEvent,
  isRepeatable: boolean,
) {
  const timeMs = Date.now();
  const isDoubleTap =
    Math.abs(timeMs - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_RADIUS;
  const isAccepted = !isDoubleTap || (isRepeatable && previousTap.allowsRepeat);
  previousTap = { timeMs, pageX, pageY, allowsRepeat: isRepeatable && isAccepted };
  return isAccepted;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  /** Accepts quickly repeated taps, as a key or a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, press feedback and double-tap protection. */
export function Touchable({
  onPress,
  isRepeatable = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps) {
  function handlePress(event: GestureResponderEvent) {
    if (acceptTap(event, isRepeatable)) onPress?.();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
