import { useMemo, useRef, useState } from 'react';
import { findByName, searchPlayers, tidyLine } from '../../roster';
import { List } from '../layout/Scrolling';
import { SearchBox } from '../ui/Field';
import { Row } from '../ui/Stack';

// The offer to add a name comes after the matches, where nobody would find it in a longer list.
const FEW_MATCHES = 20;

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
  placeholder = 'Search',
  renderNewName,
  footer,
  ...props
}) {
  const [typed, setTyped] = useState('');
  const searchBox = useRef(null);
  const query = tidyLine(typed);
  const matches = useMemo(() => searchPlayers(players, query), [players, query]);
  const items = useMemo(() => arrange(matches), [arrange, matches]);
  const nothingFound = !matches.length;
  const isNewName = query && matches.length <= FEW_MATCHES && !findByName(matches, query);

  return (
    <List
      data={items}
      keyExtractor={keyOf}
      header={
        <>
          {header}
          <Row>
            <SearchBox ref={searchBox} placeholder={placeholder} onSearch={setTyped} />
            {besideSearch}
          </Row>
        </>
      }
      footer={isNewName ? renderNewName({ name: query, nothingFound, clear: () => searchBox.current.clear() }) : footer}
      {...props}
    />
  );
}
