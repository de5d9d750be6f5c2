import { useDeferredValue, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { ToastOutlet } from '../ui/ToastOutlet';
import { Txt } from '../ui/Txt';
import { CrashGuard } from './CrashGuard';

const RISE = 160;
const RISE_MS = 180;

/** A bottom sheet, shown for as long as it is rendered. Android's Back button and Escape close it. */
export function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // The frame answers the tap at once, and the content follows.
  const filled = useDeferredValue(true, false);
  const drop = useSharedValue(RISE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  // Reanimated skips the motion when the system asks for less of it.
  useEffect(() => drop.set(withTiming(0, { duration: RISE_MS })), [drop]);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={{ height: top + 64 }} onPress={onClose} />
        <Animated.View style={[styles.sheet, rising]}>
          <Row style={styles.titleBar}>
            <Txt kind="figure" level={1} style={styles.fill}>
              {title}
            </Txt>
            <IconButton icon="close" tone="text" label="Close" onPress={onClose} />
          </Row>
          <View style={styles.fill}>{filled && <CrashGuard>{children}</CrashGuard>}</View>
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, column }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    ...column,
    flex: 1,
    borderTopLeftRadius: RADIUS.dialog,
    borderTopRightRadius: RADIUS.dialog,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  titleBar: { paddingTop: SPACE.sm, paddingLeft: SPACE.lg, paddingRight: SPACE.sm },
  fill: { flex: 1 },
}));
