import Papa from 'papaparse';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../config/limits.js';
import { exceedsBytes } from '../utils/bytes.js';
import { FIELDS, textsOf } from './fields.js';
import { STARTS_LIKE_FORMULA } from './formulas.js';
import { sortByName } from './search.js';

// Without the byte-order mark Excel reads UTF-8 as the system's code page, and garbles accents.
const BYTE_ORDER_MARK = '\ufeff';

export function exportCsv(players) {
  const rows = sortByName(players)
    .map(textsOf)
    .map((texts) => FIELDS.map((field) => texts[field]));
  const options = { escapeFormulae: STARTS_LIKE_FORMULA, quotes: (cell) => /[;\t|]/.test(cell) };
  return `${BYTE_ORDER_MARK}${Papa.unparse([FIELDS, ...rows], options)}\r\n`;
}

export const fitsOneImport = (players, text) =>
  players.length <= MAX_IMPORT_ROWS && !exceedsBytes(text, MAX_IMPORT_BYTES);
