import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { useToastState } from '../../context/ToastContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

const SHOWN_MS = 4500;

/** At the top, clear of the keyboard. Taps pass through it, except on its button. */
export function ToastOutlet() {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACE.sm;
  const id = useId();
  const { toast: latest, outlets, addOutlet, dismiss } = useToastState((state) => state);
  const toast = outlets.at(-1) === id ? latest : null;

  useEffect(() => addOutlet(id), [addOutlet, id]);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [toast, dismiss]);

  const runAction = () => {
    dismiss();
    toast.action.run();
  };
  return (
    <View role="status" style={[styles.outlet, { top }]}>
      {toast && (
        <View style={[styles.toast, styles[toast.tone]]}>
          <View style={styles.words}>
            <Icon name={toast.tone} tone={toast.tone} />
            <Txt kind="label" tone={toast.tone}>
              {toast.message}
            </Txt>
          </View>
          {toast.action && <Button small variant="ghost" title={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  outlet: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: '100%',
    maxWidth: 480,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    boxShadow: '0 6px 18px rgba(2, 6, 23, 0.4)',
    pointerEvents: 'box-none',
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, pointerEvents: 'none' },
  ...Object.fromEntries(
    ['info', 'success', 'warning', 'danger'].map((tone) => [
      tone,
      { backgroundColor: colors[`${tone}Fill`], borderColor: colors[tone] },
    ]),
  ),
}));
