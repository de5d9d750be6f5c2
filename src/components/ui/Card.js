import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { Stack } from './Stack';
import { Txt } from './Txt';

export function Card({ title, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Stack style={[styles.card, style]} {...props}>
      {title && (
        <Txt kind="heading" level={2}>
          {title}
        </Txt>
      )}
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.08)',
  },
}));
