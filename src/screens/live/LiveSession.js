import { useCallback, useState } from 'react';
import { HeaderCard } from '../../components/layout/HeaderCard';
import { Screen } from '../../components/layout/Screen';
import { Page } from '../../components/layout/Scrolling';
import { EndSessionButton } from '../../components/session/EndSessionButton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { activeIn, currentOf, whyNoRound } from '../../engine';
import { useSessionActions } from '../../hooks/useSession';
import { countOf } from '../../utils/words';
import { LiveRound } from './LiveRound';
import { LiveSheet } from './LiveSheet';
import { OffCourt } from './OffCourt';
import { UndoButton } from './UndoButton';

function TimerButtons() {
  const { startTimers, pauseTimers, resetTimers } = useSessionActions();
  return (
    <Row wrap>
      <Button small grow icon="play" title="Start timer" onPress={startTimers} />
      <Button small grow variant="onHeader" icon="pause" title="Pause" onPress={pauseTimers} />
      <Button small grow variant="onHeader" icon="reset" title="Reset" onPress={resetTimers} />
    </Row>
  );
}

export function LiveSession({ session, navigation }) {
  const { openPreview } = useSessionActions();
  const [sheet, setSheet] = useState(null);
  const round = currentOf(session);
  const blocker = whyNoRound(session);
  const show = (kind) => () => setSheet({ kind });
  const substitute = useCallback((courtId) => setSheet({ kind: 'substitute', courtId }), []);

  const footer = (
    <>
      {blocker && (
        <Txt kind="smallLabel" tone="warning" role="status">
          {blocker}
        </Txt>
      )}
      <Row wrap gap="xs">
        <Button stacked variant="ghost" icon="addPlayer" title="Players" onPress={show('players')} />
        <Button stacked variant="ghost" icon="stats" title="Stats" onPress={show('stats')} />
        <Button stacked variant="ghost" icon="fair" title="Playing time" onPress={show('playingTime')} />
        <Button
          grow
          title="Next round"
          disabled={Boolean(blocker)}
          onPress={() => openPreview() && navigation.navigate('Preview')}
        />
      </Row>
    </>
  );

  return (
    <Screen footer={footer}>
      {/* A new round starts at the top, at its first court. */}
      <Page topOn={round?.index}>
        <HeaderCard
          eyebrow={`Live · ${countOf(activeIn(session).length, 'player')}`}
          title={round ? `Round ${round.index}` : 'Session'}
          action={<EndSessionButton session={session} variant="onHeader" />}
        >
          {round && <TimerButtons />}
        </HeaderCard>
        {round ? (
          <LiveRound session={session} round={round} onSubstitute={substitute} />
        ) : (
          <EmptyState icon="session" title="No round yet" text="Tap Next round to see the first pairings." />
        )}
        <OffCourt session={session} />
        <Row wrap>
          <Button small grow variant="ghost" icon="courts" title="Courts" onPress={show('courts')} />
          {session.scoring && round?.index > 1 && (
            <Button small grow variant="ghost" icon="scores" title="Earlier scores" onPress={show('earlier')} />
          )}
          {round && <UndoButton round={round} />}
        </Row>
      </Page>
      {sheet && <LiveSheet {...sheet} session={session} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
