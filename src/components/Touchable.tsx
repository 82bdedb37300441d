import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that shows the press. Without onPress it is not announced as a button. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={props.onPress ? 'button' : undefined}
      {...props}
      style={({pressed}) => [style, pressed && props.onPress && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
});
