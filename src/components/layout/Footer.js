import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../context/ThemeContext';
import { SPACE } from '../../styles/theme';
import { Stack } from '../ui/Stack';

// The raised Session button reaches this far above the tab bar.
const RAISED_TAB_CLEARANCE = 20;

/** A screen's main actions, fixed under the thumb. */
export function Footer({ aboveTabs, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: aboveTabs ? RAISED_TAB_CLEARANCE : Math.max(bottom, SPACE.md) }]}>
      <Stack gap="sm" style={styles.column}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(({ colors, column }) => ({
  bar: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.bar },
  column: { ...column, paddingHorizontal: SPACE.lg },
}));
