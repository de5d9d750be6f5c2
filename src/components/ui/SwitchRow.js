import { View } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { Stack } from './Stack';
import { Touch } from './Touch';
import { Txt } from './Txt';

/** The whole row is the switch: React Native's own is too small a target in a browser. */
export function SwitchRow({ label, detail, value, onChange }) {
  const styles = useStyles();
  return (
    <Touch role="switch" label={label} aria-checked={value} style={styles.row} onPress={() => onChange(!value)}>
      <Stack gap="none" fill>
        <Txt kind="label">{label}</Txt>
        {detail && (
          <Txt kind="small" tone="muted">
            {detail}
          </Txt>
        )}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
}));
