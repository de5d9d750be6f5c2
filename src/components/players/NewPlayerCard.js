import { useState } from 'react';
import { usePlayers } from '../../hooks/useLookups';
import { useRosterActions } from '../../hooks/useRosterActions';
import { readPlayerForm } from '../../roster';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { RatingField } from './RatingField';

/** Saves a stranger to the roster by name alone. The button comes first, to stay above the keyboard. */
export function NewPlayerCard({ name, onCreated }) {
  const players = usePlayers();
  const { savePlayer } = useRosterActions();
  const [rating, setRating] = useState('');
  const [errors, setErrors] = useState({});

  function add() {
    const form = readPlayerForm({ name, rating }, players);
    setErrors(form.errors);
    const id = !Object.keys(form.errors).length && savePlayer(form.player);
    if (id) onCreated(id);
  }

  return (
    <Card>
      <Button icon="addPlayer" title={`Add “${name}” as a new player`} onPress={add} />
      {errors.name && <Banner tone="danger" role="alert" text={errors.name} />}
      <RatingField label="Rating (optional)" value={rating} error={errors.rating} onChangeText={setRating} />
    </Card>
  );
}
