import { useMemo } from 'react';
import { useToast } from '../../../context/ToastContext';
import { canLink, nextRoundNumber } from '../../../engine';
import { useLookups } from '../../../hooks/useLookups';
import { useSessionActions } from '../../../hooks/useSession';
import { sortByName } from '../../../roster';
import { PlayerSearchList } from '../../players/PlayerSearchList';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { Txt } from '../../ui/Txt';

const noMatch = ({ nothingFound }) => nothingFound && <Txt tone="muted">No active, unlinked player has that name.</Txt>;

export function LinkView({ session, playerId, onDone }) {
  const { playerOf, nameOf } = useLookups();
  const { linkPartners } = useSessionActions();
  const toast = useToast();
  const candidates = useMemo(() => {
    const free = session.participants.filter((one) => canLink(one) && one.playerId !== playerId);
    return sortByName(free.map((one) => playerOf(one.playerId)));
  }, [session.participants, playerId, playerOf]);

  function link(partner) {
    if (!linkPartners(playerId, partner.id)) return;
    toast(`${nameOf(playerId)} and ${partner.name} play together from round ${nextRoundNumber(session)}`, {
      tone: 'success',
    });
    onDone();
  }

  return (
    <PlayerSearchList
      players={candidates}
      header={
        <Banner
          text={`Choose a fixed partner for ${nameOf(playerId)}.`}
          action={{ title: 'Cancel', onPress: onDone }}
        />
      }
      renderNewName={noMatch}
      renderItem={({ item }) => (
        <ListCard title={item.name} label={`Link with ${item.name}`} onPress={() => link(item)}>
          <Icon name="link" tone="info" />
        </ListCard>
      )}
    />
  );
}
