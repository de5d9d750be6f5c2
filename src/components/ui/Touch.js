import { Pressable, StyleSheet } from 'react-native';
import { TOUCH } from '../../styles/theme';

/** Everything that can be tapped: a thumb's size, a role, and a sign that it was pressed. */
export function Touch({ role = 'button', label, onPress, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH, minHeight: TOUCH },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
