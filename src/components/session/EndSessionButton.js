import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { currentOf, isUntouched } from '../../engine';
import { useSessionActions } from '../../hooks/useSession';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { SwitchRow } from '../ui/SwitchRow';

function EndDialog({ session, onCancel }) {
  const navigation = useNavigation();
  const { endSession } = useSessionActions();
  const [leaveOutCurrent, setLeaveOutCurrent] = useState(false);
  const current = currentOf(session);

  function end() {
    navigation.popTo('Tabs', { screen: 'History' });
    endSession({ leaveOutCurrent });
  }

  return (
    <Dialog
      danger
      icon="history"
      title="End this session?"
      text="It moves to History, and cannot be changed afterwards."
      confirm="End session"
      onConfirm={end}
      onCancel={onCancel}
    >
      {current && isUntouched(current) && (
        <SwitchRow
          label={`Leave out round ${current.index}`}
          detail="It has no score, and no timer was started."
          value={leaveOutCurrent}
          onChange={setLeaveOutCurrent}
        />
      )}
    </Dialog>
  );
}

export function EndSessionButton({ session, variant }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button small variant={variant} title="End session" onPress={() => setAsking(true)} />
      {asking && <EndDialog session={session} onCancel={() => setAsking(false)} />}
    </>
  );
}
