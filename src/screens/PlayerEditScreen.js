import { useRef } from 'react';
import { DiscardGuard } from '../components/layout/DiscardGuard';
import { Screen } from '../components/layout/Screen';
import { Page } from '../components/layout/Scrolling';
import { PlayerContacts } from '../components/players/PlayerContacts';
import { RatingField } from '../components/players/RatingField';
import { DeleteButton } from '../components/ui/AskingButton';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Field } from '../components/ui/Field';
import { Row } from '../components/ui/Stack';
import { useToast } from '../context/ToastContext';
import { useLookups } from '../hooks/useLookups';
import { usePlayerForm } from '../hooks/usePlayerForm';
import { useRosterActions } from '../hooks/useRosterActions';

export function PlayerEditScreen({ navigation, route: { params } }) {
  const player = useLookups().playerOf(params?.playerId);
  const form = usePlayerForm(player, params?.name);
  const { deletePlayer } = useRosterActions();
  const toast = useToast();
  const guard = useRef(null);
  const inputs = useRef({});
  const field = (name) => ({ ...form.field(name), ref: (input) => void (inputs.current[name] = input) });

  function save(then) {
    const { saved, badField } = form.save();
    if (saved) then(saved);
    else inputs.current[badField]?.focus();
  }
  const saveAndLeave = () => save(() => guard.current.leave());
  function startAnother({ name }) {
    toast(`${name} added`, { tone: 'success' });
    form.clear();
    inputs.current.name.focus();
  }
  function remove() {
    guard.current.leave();
    deletePlayer(player.id);
  }

  const cancel = <Button small variant="bare" title="Cancel" onPress={() => guard.current.leave()} />;
  const footer = (
    <Row wrap>
      {!player && <Button grow variant="secondary" title="Save and add another" onPress={() => save(startAnother)} />}
      <Button grow title="Save" onPress={saveAndLeave} />
    </Row>
  );

  return (
    <Screen title={player ? 'Edit player' : 'New player'} onBack={navigation.goBack} action={cancel} footer={footer}>
      <Page>
        {player && <PlayerContacts player={player} />}
        <Card>
          <Field
            label="Name"
            autoFocus={!player}
            autoCapitalize="words"
            hint="The rest is optional."
            {...field('name')}
          />
          <RatingField {...field('rating')} />
          <Field label="E-mail" inputMode="email" autoCapitalize="none" {...field('email')} />
          <Field label="Phone" inputMode="tel" {...field('phone')} />
          <Field label="Notes" multiline autoCorrect {...field('notes')} />
        </Card>
        {player && (
          <DeleteButton
            icon="delete"
            subject={player.name}
            consequence="They leave every group and all future rounds. Past rounds show them as “Deleted player”."
            onConfirm={remove}
          />
        )}
      </Page>
      <DiscardGuard ref={guard} dirty={form.dirty} />
    </Screen>
  );
}
