import { sortByName } from '../../roster';

/** Rows that have a `playerId`, each given its player's name, in the order of the names. */
export const namedRows = (rows, nameOf) => sortByName(rows.map((row) => ({ ...row, name: nameOf(row.playerId) })));

export const rowKey = ({ playerId }) => playerId;
