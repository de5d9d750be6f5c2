import { useState } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { CourtsSheet } from '../../components/session/CourtsSheet';
import { PlayersSheet } from '../../components/session/playersSheet/PlayersSheet';
import { RoundList } from '../../components/session/RoundList';
import { SubstituteView } from '../../components/session/SubstituteView';
import { PlayingTimeGrid } from '../../components/stats/PlayingTimeGrid';
import { StatsTable } from '../../components/stats/StatsTable';
import { Choice } from '../../components/ui/Pills';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Txt } from '../../components/ui/Txt';
import { currentOf, playersIn } from '../../engine';
import { useLookups } from '../../hooks/useLookups';
import { useSessionActions } from '../../hooks/useSession';

function EarlierScores({ session }) {
  const { setScore } = useSessionActions();
  const rounds = session.rounds.filter(({ status }) => status === 'done').reverse();
  return <RoundList session={session} rounds={rounds} onScore={setScore} />;
}

function Substitution({ session, courtId, onClose }) {
  const { nameOf } = useLookups();
  const [outId, setOutId] = useState(null);
  const [pause, setPause] = useState(true);
  const game = currentOf(session).games.find((one) => one.courtId === courtId);

  const header = (
    <>
      <Txt kind="heading" level={2}>
        Who comes off?
      </Txt>
      <Choice
        label="Who comes off?"
        options={playersIn(game).map((id) => [id, nameOf(id)])}
        value={outId}
        onChange={setOutId}
      />
      {outId && (
        <SwitchRow
          label={`Pause ${nameOf(outId)}`}
          detail="They stay out of later rounds until you resume them."
          value={pause}
          onChange={setPause}
        />
      )}
    </>
  );
  return <SubstituteView session={session} outId={outId} pause={pause} header={header} onDone={onClose} />;
}

const CONTENTS = {
  stats: ['Stats', StatsTable],
  playingTime: ['Playing time', PlayingTimeGrid],
  earlier: ['Earlier scores', EarlierScores],
  substitute: ['Substitute', Substitution],
};

export function LiveSheet({ kind, ...props }) {
  if (kind === 'players') return <PlayersSheet {...props} />;
  if (kind === 'courts') return <CourtsSheet {...props} />;
  const [title, Content] = CONTENTS[kind];
  return (
    <Sheet title={title} onClose={props.onClose}>
      <Content {...props} />
    </Sheet>
  );
}
