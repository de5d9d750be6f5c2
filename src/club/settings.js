import { GAME_MINUTES } from '../config/limits.js';
import { readRating } from '../roster/index.js';
import { wholeNumberIn } from '../utils/numbers.js';

export const changeSettings = (club, changes) => ({ ...club, settings: { ...club.settings, ...changes } });

export function readGameMinutes(text) {
  const value = wholeNumberIn(text, GAME_MINUTES);
  return value ? { value } : { error: `A game lasts ${GAME_MINUTES.min} to ${GAME_MINUTES.max} whole minutes` };
}

export function readDefaultRating(text) {
  const read = readRating(text);
  return read.value === null ? { error: 'A default rating is required' } : read;
}
