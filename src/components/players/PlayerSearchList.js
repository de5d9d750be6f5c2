import { useDeferredValue, useMemo, useState } from 'react';
import { findByName, searchPlayers, tidyLine } from '../../roster';
import { List } from '../layout/Scrolling';
import { SearchBox } from '../ui/Field';
import { Row } from '../ui/Stack';

const asFound = (players) => players;
const keyOf = (item) => item.id;

/**
 * The one searchable list of players. `arrange` turns the matches into the list's items.
 * `renderNewName({ name, nothingFound, clear })` offers to add a searched name that nobody has.
 */
export function PlayerSearchList({
  players,
  arrange = asFound,
  header,
  besideSearch,
  label = 'Search players',
  renderNewName,
  footer,
  ...props
}) {
  const [typed, setTyped] = useState('');
  // The letter shows at once, and the rows follow.
  const query = tidyLine(useDeferredValue(typed));
  const matches = useMemo(() => searchPlayers(players, query), [players, query]);
  const items = useMemo(() => arrange(matches), [arrange, matches]);
  const nothingFound = !matches.length;
  // Nobody scrolls past a long list for the offer, so the search for a namesake can wait until the list is short.
  const isNewName = query && matches.length <= 20 && !findByName(matches, query);

  return (
    <List
      data={items}
      keyExtractor={keyOf}
      header={
        <>
          {header}
          <Row>
            <SearchBox label={label} value={typed} onChangeText={setTyped} />
            {besideSearch}
          </Row>
        </>
      }
      footer={isNewName ? renderNewName({ name: query, nothingFound, clear: () => setTyped('') }) : footer}
      {...props}
    />
  );
}
