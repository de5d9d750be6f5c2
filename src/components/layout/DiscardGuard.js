import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState } from 'react';
import { Dialog } from '../ui/Dialog';

export function DiscardDialog({ onKeep, onDiscard }) {
  return (
    <Dialog
      danger
      title="Discard changes?"
      text="What you changed here has not been saved."
      cancel="Keep editing"
      confirm="Discard"
      onCancel={onKeep}
      onConfirm={onDiscard}
    />
  );
}

/** Asks before Back or a swipe leaves a `dirty` form. `ref.current.leave()` goes without asking, for Save and Cancel. */
export function DiscardGuard({ dirty, ref }) {
  const navigation = useNavigation();
  const leaving = useRef(false);
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(dirty, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : setHeldAction(data.action),
  );
  useImperativeHandle(ref, () => ({
    leave(go = navigation.goBack) {
      if (leaving.current) return;
      leaving.current = true;
      go();
    },
  }));

  if (!heldAction) return null;
  return <DiscardDialog onKeep={() => setHeldAction(null)} onDiscard={() => navigation.dispatch(heldAction)} />;
}
