// An old session under a key of its own: its summary in the clear, and the rest compressed.
import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8, unzlibSync, zlibSync } from 'fflate';
import { summaryOf } from '../../club/history.js';
import { archiveShape, decode, FORMAT_VERSION, sessionShape } from './format.js';

export function packSession(session) {
  const data = fromByteArray(zlibSync(strToU8(JSON.stringify(session))));
  return JSON.stringify({ version: FORMAT_VERSION, summary: summaryOf(session), data });
}

export const unpackSummary = (packed) => decode(archiveShape, packed).summary;

export const unpackSession = (packed) =>
  decode(sessionShape, strFromU8(unzlibSync(toByteArray(decode(archiveShape, packed).data))));
