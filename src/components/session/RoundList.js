import { StyleSheet } from 'react-native';
import { courtOf } from '../../engine';
import { useLookups } from '../../hooks/useLookups';
import { SPACE } from '../../styles/theme';
import { listOf } from '../../utils/words';
import { List } from '../layout/Scrolling';
import { Stack } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { CourtGrid } from './CourtCard';
import { GameCard } from './GameCard';
import { useTheme } from '../../context/ThemeContext';

/** A round's heading, then its games `perRow` at a time, so that only those in view are drawn. */
function itemsOf(rounds, perRow) {
  return rounds.flatMap((round) => {
    const rows = Array.from({ length: Math.ceil(round.games.length / perRow) }, (_, row) => ({
      key: `${round.index} ${row}`,
      round,
      games: round.games.slice(row * perRow, (row + 1) * perRow),
    }));
    return [{ key: String(round.index), round }, ...rows];
  });
}

/** Rounds that are over. With `onScore`, their scores can be corrected. */
export function RoundList({ session, rounds, header, onScore }) {
  const { nameOf } = useLookups();
  const { isTablet } = useTheme();

  const renderItem = ({ item: { round, games } }) => (
    <Stack gap="none" style={styles.item}>
      {games ? (
        <CourtGrid>
          {games.map((game, place) => {
            const { name, minRating } = courtOf(session, round, game);
            const court = { courtName: name, minRating };
            return (
              <GameCard
                key={place}
                game={game}
                roundIndex={round.index}
                {...court}
                scoring={session.scoring}
                onScore={onScore}
              />
            );
          })}
        </CourtGrid>
      ) : (
        <>
          <Txt kind="heading" level={2}>{`Round ${round.index}`}</Txt>
          {round.sitOutIds.length > 0 && (
            <Txt kind="small" tone="muted">{`Sat out: ${listOf(round.sitOutIds.map(nameOf), Infinity)}`}</Txt>
          )}
        </>
      )}
    </Stack>
  );

  return (
    <List
      header={header}
      data={itemsOf(rounds, isTablet ? 2 : 1)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.games ? 'games' : 'heading')}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({ item: { marginBottom: SPACE.md } });
