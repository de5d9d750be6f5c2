import { memo } from 'react';
import { canLink } from '../../../engine';
import { useLookups } from '../../../hooks/useLookups';
import { useSessionActions } from '../../../hooks/useSession';
import { countOf } from '../../../utils/words';
import { Button, IconButton } from '../../ui/Button';
import { ListCard } from '../../ui/ListCard';
import { Row } from '../../ui/Stack';

/** `games` are those really played. `isNew` is for someone who has been in no round, and so can be removed. */
export const ParticipantRow = memo(function ParticipantRow({ participant, games, isNew, onPause, onLink }) {
  const { nameOf } = useLookups();
  const { resumePlayer, unlinkPartners, removePlayer } = useSessionActions();
  const { playerId, partnerId, joinedRound, state } = participant;
  const name = nameOf(playerId);
  const facts = [
    isNew ? `Joins from round ${joinedRound}` : countOf(games, 'game'),
    !isNew && joinedRound > 1 && `joined in round ${joinedRound}`,
    partnerId && `linked with ${nameOf(partnerId)}`,
  ];

  return (
    <ListCard title={name} detail={facts.filter(Boolean).join(' · ')}>
      <Row gap="none" wrap>
        {isNew && <IconButton icon="delete" label={`Remove ${name}`} onPress={() => removePlayer(playerId)} />}
        {partnerId && (
          <IconButton icon="unlink" tone="info" label={`Unlink ${name}`} onPress={() => unlinkPartners(playerId)} />
        )}
        {canLink(participant) && <IconButton icon="link" label={`Link ${name}`} onPress={() => onLink(playerId)} />}
        {state === 'active' ? (
          <Button small variant="ghost" title="Pause" label={`Pause ${name}`} onPress={() => onPause(playerId)} />
        ) : (
          <Button small title="Resume" label={`Resume ${name}`} onPress={() => resumePlayer(playerId)} />
        )}
      </Row>
    </ListCard>
  );
});
