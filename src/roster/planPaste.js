// From pasted text, a chat message or a block of spreadsheet cells, to the same plan as a file's.
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../config/limits.js';
import { exceedsBytes } from '../utils/bytes.js';
import { kindOf } from './columns.js';
import { tidyLine } from './names.js';
import { planImport, TOO_MANY_ROWS } from './planImport.js';
import { planRows } from './planRows.js';
import { readTable } from './table.js';

// "3.", "3)", "(3)", "#3", "3 -", a keycap 3, a bullet or a tick.
const MARKER = /^(?:[#(]?\d{1,4}(?:\ufe0f?\u20e3|\s?[.):\-–](?!\d)|(?=\s|$))|[-–—*+•·◦▪●○‣✓✔✅☑]\ufe0f?)\s*/;
// "Ada 3.5", "Ada (4)", "Ada - 3,5". A bare whole number stays, because "Sam 2" is a name.
const TRAILING_RATING = /^(.+?)(?: ?[([](\d(?:[.,]\d+)?)[)\]]|(?: ?[-–—:,] ?| )(\d[.,]\d+)|(?: [-–—]|[:,]) ?(\d))$/;
const EMPTY_SLOT = /^([\s_.?…–—-]*|open|free|empty|vacant|available|tbc|tbd)$/i;
const MAX_LINE_LENGTH = 200;

function readLine(rawLine, index) {
  const line = tidyLine(rawLine.slice(0, MAX_LINE_LENGTH));
  const rest = line.replace(MARKER, '');
  const [, name = rest, ...ratings] = rest.match(TRAILING_RATING) ?? [];
  return { line: index + 1, listed: rest !== line, texts: { name, rating: ratings.find(Boolean) ?? '' } };
}

function isTable(text) {
  const { rows, recognised } = readTable(text);
  if (recognised && rows[0].cells.length > 1) return true;
  const hasContact = ({ cells }) => cells.length > 1 && cells.some((cell) => ['email', 'phone'].includes(kindOf(cell)));
  // A word processor puts a tab after each number or bullet of a list, and that makes no table.
  const hasTabs = (line) => line.trim().replace(MARKER, '').includes('\t');
  return rows.slice(0, 10).some(hasContact) || text.split('\n', 50).some(hasTabs);
}

export function planPaste(text, players, options = {}) {
  if (exceedsBytes(text, MAX_IMPORT_BYTES)) return { refusal: 'This list is larger than 1 MB. Paste it in parts.' };
  if (isTable(text)) return planImport(text, players, { ...options, guessColumns: true });

  const lines = text.split(/\r\n|[\r\n\u2028]/);
  const isOneLine = lines.filter((line) => line.trim()).length === 1;
  const pieces = isOneLine ? text.split(/[,;](?! ?\d(?:[.,]\d+)?\s*(?:[,;)]|$))/) : lines;
  const entries = pieces.map(readLine).filter(({ texts }) => !EMPTY_SLOT.test(texts.name));
  if (!entries.length) return { refusal: 'No names were found. Paste one name on each line.' };
  if (entries.length > MAX_IMPORT_ROWS) return { refusal: TOO_MANY_ROWS };

  // Around a numbered list, other lines are usually chat. They are shown, but not ticked.
  const mostlyListed = 2 * entries.filter(({ listed }) => listed).length >= entries.length;
  const isChat = ({ listed, texts }) => !listed && (mostlyListed || /[:?!]$|^(names?|players?)$/i.test(texts.name));
  return planRows(
    entries.map((entry) => ({ ...entry, unsure: isChat(entry) })),
    players,
    options,
  );
}
