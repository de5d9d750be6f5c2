// Puts the engine's findings into the organiser's words.
import { hasResult } from '../../engine';
import { countOf, formatRating, listOf } from '../../utils/words';

export const namesOf = (ids, nameOf) => listOf(ids.map(nameOf));

/** "Ada joins", "Ada and Bo join". */
export const namesWho = (ids, nameOf, singular, plural) =>
  `${namesOf(ids, nameOf)} ${ids.length === 1 ? singular : plural}`;

export function gameSentence(courtName, game, nameOf) {
  const score = hasResult(game) ? `, ${game.scoreA} to ${game.scoreB}` : '';
  return `${courtName}: ${namesOf(game.teamA, nameOf)} against ${namesOf(game.teamB, nameOf)}${score}`;
}

export function emptyCourtSentence({ court, cause, qualified }) {
  const rated = `rated ${formatRating(court.minRating)} or above`;
  const few = qualified ? `only ${countOf(qualified, 'player')} ${qualified === 1 ? 'is' : 'are'}` : 'nobody is';
  const reasons = {
    tooFew: `${few} ${rated}`,
    linked: `too many of the players ${rated} have a fixed partner below that`,
    elsewhere: `too few of the players ${rated} are free this round`,
  };
  return `${court.name} stays empty: ${reasons[cause]}.`;
}

export function unequalTimeSentence({ kind, playerIds, court }, nameOf) {
  const names = namesOf(playerIds, nameOf);
  const sentences = {
    neverPlay: () => `${names} cannot play: no court accepts their rating.`,
    neverRest: () => `${names} never rest: nobody else can take their place on ${court.name}.`,
    playMore: () => `${names} play more than the others: nobody else meets the minimum on ${court.name}.`,
    pairNeverRests: () => `${names} can never sit out as a pair without costing a game, so others sit out more.`,
    singlesSitMore: () =>
      `${namesWho(playerIds, nameOf, 'sits', 'sit')} out more, because everyone else has a fixed partner.`,
  };
  return sentences[kind]();
}

export function fairnessSentence({ behind, ahead }, nameOf) {
  if (behind.length) return `${namesWho(behind, nameOf, 'is', 'are')} a game or more short`;
  if (ahead.length) return `${namesWho(ahead, nameOf, 'is', 'are')} a game or more ahead`;
  return 'Everyone is within one game';
}
