import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Field } from '../../components/ui/Field';
import { Txt } from '../../components/ui/Txt';
import { useClubState } from '../../context/ClubContext';
import { useToast } from '../../context/ToastContext';

const WORD = 'ERASE';

export function EraseCard() {
  const eraseAll = useClubState((state) => state.eraseAll);
  const toast = useToast();
  // Null while the dialog is closed.
  const [typed, setTyped] = useState(null);

  async function erase() {
    setTyped(null);
    if (await eraseAll()) toast('All data was erased');
  }

  return (
    <Card title="Your data">
      <Txt kind="small" tone="muted">
        Everything stays on this device, and nothing is backed up. Export the roster from Players to keep a copy.
      </Txt>
      <Button variant="danger" icon="delete" title="Erase all data" onPress={() => setTyped('')} />
      {typed !== null && (
        <Dialog
          danger
          icon="delete"
          title="Erase all data?"
          text="Every player, group, session and setting is deleted for good."
          confirm="Erase"
          disabled={typed.trim().toUpperCase() !== WORD}
          onConfirm={erase}
          onCancel={() => setTyped(null)}
        >
          <Field label={`Type ${WORD} to confirm`} autoCapitalize="characters" value={typed} onChangeText={setTyped} />
        </Dialog>
      )}
    </Card>
  );
}
