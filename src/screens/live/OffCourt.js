import { Card } from '../../components/ui/Card';
import { Badge } from '../../components/ui/Pills';
import { Row } from '../../components/ui/Stack';
import { currentOf, joiningNext } from '../../engine';
import { useLookups } from '../../hooks/useLookups';

/** Everyone who is not playing, and why. */
export function OffCourt({ session }) {
  const { nameOf, playerOf } = useLookups();
  const paused = session.participants.filter(({ state }) => state === 'paused').map(({ playerId }) => playerId);
  const lists = [
    ['Sitting out', 'warning', (currentOf(session)?.sitOutIds ?? []).filter((id) => !paused.includes(id))],
    ['Joining next round', 'success', joiningNext(session)],
    ['Paused', 'muted', paused.filter(playerOf)],
  ];

  return lists
    .filter(([, , ids]) => ids.length)
    .map(([title, tone, ids]) => (
      <Card key={title} title={title} role="group" aria-label={title} gap="sm">
        <Row wrap>
          {ids.map((id) => (
            <Badge key={id} kind="label" tone={tone} text={nameOf(id)} />
          ))}
        </Row>
      </Card>
    ));
}
