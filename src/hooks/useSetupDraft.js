import { create } from 'zustand';
import { courtsFilledBy, draftsOf, readCourts, resizeDrafts } from '../club/courtDrafts';
import { membersOf } from '../club/lookups';
import { beginSession } from '../club/sessions';
import { readGameMinutes } from '../club/settings';
import { useClub } from '../context/ClubContext';
import { newId } from '../services/ids';
import { newRandom } from '../services/randomness';
import { toggled } from '../utils/sets';
import { useClubChange } from './useClubChange';
import { useLookups } from './useLookups';

// Null means "the default": as many courts as the players fill, and the game length from Settings.
const BLANK = { playerIds: new Set(), groupIds: [], courts: null, minutes: null, scoring: true };

// Outside the two set-up screens, so that going back and forth between them loses nothing.
const useDraft = create(() => BLANK);
const update = useDraft.setState;

export const clearSetupDraft = () => update(BLANK);

const togglePlayer = (id) => update(({ playerIds }) => ({ playerIds: toggled(playerIds, id) }));

export function useSetupPlayers() {
  const { playerIds, groupIds } = useDraft();
  const { playerOf } = useLookups();
  return {
    playerIds,
    togglePlayer,
    addGroup: (group) =>
      update({
        playerIds: new Set([...playerIds, ...group.playerIds]),
        groupIds: [...new Set([...groupIds, group.id])],
      }),
    clear: () => update({ playerIds: new Set(), groupIds: [] }),
    repeat: (last) =>
      update({
        playerIds: new Set([...playerIds, ...membersOf(last).filter(playerOf)]),
        groupIds: [...new Set([...groupIds, ...(last.groupIds ?? [])])],
        courts: draftsOf(last.courts),
        minutes: String(last.gameMinutes),
        scoring: last.scoring,
      }),
  };
}

// A court's id need only be unique in its session, but it must not change between renders.
const defaultCourts = (playerCount) => {
  let number = 0;
  return resizeDrafts([], courtsFilledBy(playerCount), () => `court-${(number += 1)}`);
};

export function useSetupCourts() {
  const draft = useDraft();
  const changeClub = useClubChange();
  const defaultMinutes = useClub((club) => club.settings.defaultGameMinutes);
  const courts = draft.courts ?? defaultCourts(draft.playerIds.size);
  const minutes = draft.minutes ?? String(defaultMinutes);

  const read = { courts: readCourts(courts).courts, gameMinutes: readGameMinutes(minutes).value };

  /** Starts the session with round 1 in preview. Says whether it did. */
  function begin() {
    const setup = {
      id: newId(),
      startedAt: new Date().toISOString(),
      playerIds: [...draft.playerIds],
      groupIds: draft.groupIds,
      ...read,
      scoring: draft.scoring,
    };
    return changeClub((club) => beginSession(club, setup, newRandom()));
  }

  return {
    playerCount: draft.playerIds.size,
    courts,
    minutes,
    scoring: draft.scoring,
    valid: Boolean(read.courts && read.gameMinutes),
    update,
    begin,
  };
}
