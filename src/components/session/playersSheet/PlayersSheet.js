import { useCallback, useState } from 'react';
import { participantOf, substitutesFor } from '../../../engine';
import { useLookups } from '../../../hooks/useLookups';
import { useSessionActions } from '../../../hooks/useSession';
import { Sheet } from '../../layout/Sheet';
import { Banner } from '../../ui/Banner';
import { SubstituteView } from '../SubstituteView';
import { AttendanceView } from './AttendanceView';
import { LinkView } from './LinkView';

/** Arrivals, breaks and fixed partners, for the live screen and the preview. */
export function PlayersSheet({ session, onClose }) {
  const { nameOf, ratingOf } = useLookups();
  const { pausePlayer } = useSessionActions();
  const [linkingId, setLinkingId] = useState(null);
  const [pausedId, setPausedId] = useState(null);
  const [replacing, setReplacing] = useState(false);

  const pause = useCallback((playerId) => pausePlayer(playerId) && setPausedId(playerId), [pausePlayer]);
  const stopReplacing = () => {
    setReplacing(false);
    setPausedId(null);
  };
  const isPaused = participantOf(session, pausedId)?.state === 'paused';
  const canReplace = isPaused && substitutesFor(session, pausedId, ratingOf).length > 0;

  function content() {
    if (linkingId) return <LinkView session={session} playerId={linkingId} onDone={() => setLinkingId(null)} />;
    if (replacing) {
      const header = (
        <Banner
          text={`Who plays in place of ${nameOf(pausedId)}?`}
          action={{ title: 'Cancel', onPress: stopReplacing }}
        />
      );
      return <SubstituteView session={session} outId={pausedId} header={header} onDone={stopReplacing} />;
    }
    // An offer and not a question, because most who pause finish their game first.
    const offer = canReplace && (
      <Banner
        role="status"
        text={`${nameOf(pausedId)} is paused from the next round, but is on court now.`}
        action={{ title: 'Bring on a substitute', icon: 'substitute', onPress: () => setReplacing(true) }}
      />
    );
    return <AttendanceView session={session} offer={offer} onPause={pause} onLink={setLinkingId} onJoined={onClose} />;
  }

  return (
    <Sheet title="Players" onClose={onClose}>
      {content()}
    </Sheet>
  );
}
