// Recognises what is not a CSV file at all, by how its first bytes look when decoded as UTF-8.
import { MAX_IMPORT_BYTES } from '../config/limits.js';
import { exceedsBytes } from '../utils/bytes.js';

export const SAVE_AS_CSV = 'Save the file as “CSV UTF-8” and try again.';
export const TOO_LARGE = 'This file is larger than 1 MB. Split it, or remove columns that the roster does not use.';

const NOT_CSV = [
  [/^(PK\x03\x04|\ufffd+\x11)/, `This is a workbook or document, not a CSV file. ${SAVE_AS_CSV}`],
  [
    /^(\ufffdPNG|\ufffd{3}|GIF8[79]a|RIFF[^]{1,4}WEBP|\0\0\0[^]ftyp)/,
    'This is a picture, not a CSV file. Choose a CSV file, or paste the names.',
  ],
  [/^%PDF-/, 'This is a PDF, not a CSV file. Choose a CSV file, or paste the names.'],
  [/^(\ufffd\ufffd[^]*\0|([^\0]\0){3}|(\0[^\0]){3})/, `This file is UTF-16 text. ${SAVE_AS_CSV}`],
  [/\0/, `This is not a text file. ${SAVE_AS_CSV}`],
];

/** Why this text cannot be a roster, or null. */
export function fileRefusal(text) {
  const start = text.slice(0, 500);
  const wrongKind = NOT_CSV.find(([signature]) => signature.test(start));
  if (wrongKind) return wrongKind[1];
  return exceedsBytes(text, MAX_IMPORT_BYTES) ? TOO_LARGE : null;
}
