import { View } from 'react-native';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../styles/theme';
import { formatRating } from '../../utils/words';
import { BelowFold } from '../layout/BelowFold';
import { Card } from '../ui/Card';
import { Badge } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** The frame of one game. A screen reader hears its heading as `sentence`. */
export function CourtCard({ name, minRating, sentence, corner, teamA, teamB }) {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={name} gap="xs" style={styles.card}>
      <Row wrap>
        <Txt kind="smallLabel" tone="info" level={2} aria-label={sentence} style={styles.name}>
          {name}
        </Txt>
        {minRating !== null && <Badge tone="warning" text={`${formatRating(minRating)}+`} />}
        <View style={styles.corner}>{corner}</View>
      </Row>
      {teamA}
      <Row aria-hidden>
        <View style={styles.net} />
        <Txt kind="tiny" tone="muted">
          VS
        </Txt>
        <View style={styles.net} />
      </Row>
      {teamB}
    </Card>
  );
}

/** Courts one under another on a phone, and side by side on a tablet. Those out of view follow a new `version` late. */
export function CourtGrid({ version = true, children }) {
  const styles = useStyles();
  const inView = useTheme().isTablet ? 6 : 4;
  return (
    <View style={styles.grid}>
      {children.slice(0, inView)}
      {children.length > inView && <BelowFold version={version}>{children.slice(inView)}</BelowFold>}
    </View>
  );
}

const useStyles = themedStyles(({ colors, isTablet }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.md },
  card: { width: isTablet ? '49%' : '100%', paddingTop: SPACE.sm },
  name: { letterSpacing: 0.6 },
  corner: { marginLeft: 'auto', maxWidth: '100%' },
  net: { flex: 1, height: 1, backgroundColor: colors.border },
}));
