import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Txt } from './Txt';

/** A tinted icon disc, a title and a line: the top of an empty state or a dialog. */
export function Headline({ icon, tone = 'info', title, text }) {
  const { colors } = useTheme();
  return (
    <Stack gap="sm">
      <View style={[styles.disc, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon name={icon} tone={tone} size={28} />
      </View>
      <Txt kind="heading" level={2} style={styles.centred}>
        {title}
      </Txt>
      <Txt tone="muted" style={styles.centred}>
        {text}
      </Txt>
    </Stack>
  );
}

/** Its children say what to do next. */
export function EmptyState({ children, ...headline }) {
  return (
    <Card style={styles.card}>
      <Headline {...headline} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
  disc: { alignSelf: 'center', padding: 14, borderRadius: RADIUS.pill },
  centred: { textAlign: 'center' },
});
