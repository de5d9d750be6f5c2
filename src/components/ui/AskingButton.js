import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** A button that asks before it acts. `question` holds the dialog's props; without one it acts at once. */
export function AskingButton({ question, onConfirm, ...props }) {
  const [asking, setAsking] = useState(false);
  const confirm = () => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button {...props} onPress={question ? () => setAsking(true) : onConfirm} />
      {asking && question ? <Dialog {...question} onConfirm={confirm} onCancel={() => setAsking(false)} /> : null}
    </>
  );
}

/** Asks "Delete `subject`?", and says the `consequence`. */
export function DeleteButton({ subject, consequence, title = 'Delete', ...props }) {
  const question = { danger: true, icon: 'delete', title: `Delete ${subject}?`, text: consequence, confirm: 'Delete' };
  return <AskingButton variant="danger" title={title} question={question} {...props} />;
}
