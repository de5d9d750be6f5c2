import { useState } from 'react';
import { readPlayerForm, textsOf } from '../roster';
import { usePlayers } from './useLookups';
import { useRosterActions } from './useRosterActions';

const BLANK = textsOf({ name: '', rating: null, email: null, phone: null, notes: '' });

/** The texts of the player form. Errors show after a save is tried, and each goes as soon as it is mended. */
export function usePlayerForm(player, suggestedName = '') {
  const players = usePlayers();
  const { savePlayer } = useRosterActions();
  const [start, setStart] = useState(() => (player ? textsOf(player) : { ...BLANK, name: suggestedName }));
  const [texts, setTexts] = useState(start);
  const [checked, setChecked] = useState(false);
  const errors = checked ? readPlayerForm(texts, players, player?.id).errors : {};

  return {
    dirty: Object.keys(texts).some((field) => texts[field] !== start[field]),
    field: (field) => ({
      value: texts[field],
      error: errors[field],
      onChangeText: (text) => setTexts((before) => ({ ...before, [field]: text })),
    }),
    /** Returns { saved }, the player's fields, or { badField }; neither if the roster refused. */
    save() {
      const form = readPlayerForm(texts, players, player?.id);
      const [badField] = Object.keys(form.errors);
      setChecked(Boolean(badField));
      if (badField) return { badField };
      return savePlayer(form.player, player?.id) ? { saved: form.player } : {};
    },
    clear() {
      setStart(BLANK);
      setTexts(BLANK);
    },
  };
}
