import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { themedStyles } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../styles/theme';
import { Button } from './Button';
import { Headline } from './EmptyState';
import { Row, Stack } from './Stack';

/** A question with two answers. It shows for as long as it is rendered. */
export function Dialog({
  title,
  text,
  icon = 'warning',
  danger,
  confirm,
  cancel = 'Cancel',
  disabled,
  onConfirm,
  onCancel,
  children,
}) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <Stack gap="lg" style={styles.dialog}>
            <Headline icon={icon} tone={danger ? 'danger' : 'info'} title={title} text={text} />
            {children}
            <Row wrap style={styles.answers}>
              <Button variant="ghost" title={cancel} style={styles.answer} onPress={onCancel} />
              <Button
                variant={danger ? 'danger' : 'primary'}
                title={confirm}
                disabled={disabled}
                style={styles.answer}
                onPress={onConfirm}
              />
            </Row>
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors, textWidth }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    padding: 20,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  answers: { alignItems: 'stretch' },
  answer: { flexGrow: 1, flexBasis: textWidth(130) },
}));
