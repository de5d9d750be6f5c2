import { useClubState } from '../../context/ClubContext';
import { themedStyles } from '../../context/ThemeContext';
import { SPACE } from '../../styles/theme';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** Stays up from a failed save until everything is stored. */
export function UnsavedSign() {
  const styles = useStyles();
  const unsaved = useClubState((state) => state.unsaved);
  const retrySave = useClubState((state) => state.retrySave);
  if (!unsaved) return null;
  return (
    <Row style={styles.sign}>
      <Txt kind="smallLabel" tone="danger" style={styles.words}>
        Changes are not saved. If storage is full, delete old sessions in History.
      </Txt>
      <Button small variant="ghost" title="Save now" onPress={retrySave} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sign: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, backgroundColor: colors.dangerFill },
  words: { flex: 1 },
}));
