import { useState } from 'react';
import { draftsOf, readCourts } from '../../club/courtDrafts';
import { useToast } from '../../context/ToastContext';
import { nextRoundNumber } from '../../engine';
import { useSessionActions } from '../../hooks/useSession';
import { DiscardDialog } from '../layout/DiscardGuard';
import { Footer } from '../layout/Footer';
import { Page } from '../layout/Scrolling';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';

import { CourtsEditor } from './CourtsEditor';

export function CourtsSheet({ session, onClose }) {
  const { setCourts } = useSessionActions();
  const toast = useToast();
  const [edited, setEdited] = useState(null);
  const [checked, setChecked] = useState(false);
  const [asking, setAsking] = useState(false);
  const drafts = edited ?? draftsOf(session.courts);

  function save() {
    const { courts } = readCourts(drafts);
    setChecked(true);
    if (!courts) toast('Check the courts marked in red', { tone: 'warning' });
    if (!courts || !setCourts(courts)) return;
    if (edited) toast(`The courts change from round ${nextRoundNumber(session)}`, { tone: 'success' });
    onClose();
  }

  return (
    <Sheet title="Courts" onClose={edited ? () => setAsking(true) : onClose}>
      <Page>
        <CourtsEditor drafts={drafts} checked={checked} onChange={setEdited} />
      </Page>
      <Footer>
        <Button title="Save courts" onPress={save} />
      </Footer>
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Sheet>
  );
}
