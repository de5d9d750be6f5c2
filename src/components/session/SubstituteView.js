import { useToast } from '../../context/ToastContext';
import { substitutesFor } from '../../engine';
import { useLookups } from '../../hooks/useLookups';
import { useSessionActions } from '../../hooks/useSession';
import { List } from '../layout/Scrolling';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';

function detailOf({ qualifies, resting, linked }, isFirst) {
  if (!qualifies) return 'Below this court’s minimum';
  if (resting) return 'Asked to rest';
  if (linked) return 'Has a fixed partner';
  return isFirst ? 'Next due' : 'Waiting';
}

/** Who can take the place of `outId` in the round in play, the next due first. */
export function SubstituteView({ session, outId, pause, header, onDone }) {
  const { nameOf, ratingOf } = useLookups();
  const { substitute } = useSessionActions();
  const toast = useToast();
  const candidates = substitutesFor(session, outId, ratingOf);

  function bringOn({ playerId, qualifies }) {
    if (!substitute(outId, playerId, { openCourt: !qualifies, pause })) return;
    toast(`${nameOf(playerId)} plays in place of ${nameOf(outId)}`, { tone: 'success' });
    onDone();
  }

  const renderItem = ({ item, index }) => (
    <ListCard title={nameOf(item.playerId)} detail={detailOf(item, index === 0)}>
      <Button
        small
        variant={index === 0 && item.qualifies ? 'primary' : 'ghost'}
        title={item.qualifies ? 'Bring on' : 'Open court and bring on'}
        label={`${item.qualifies ? 'Bring on' : 'Open court and bring on'} ${nameOf(item.playerId)}`}
        onPress={() => bringOn(item)}
      />
    </ListCard>
  );
  const nobody = outId && !candidates.length && <Banner text="Nobody is waiting. Add or resume a player first." />;
  return (
    <List
      header={header}
      footer={nobody}
      data={candidates}
      keyExtractor={({ playerId }) => playerId}
      renderItem={renderItem}
    />
  );
}
