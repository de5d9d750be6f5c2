import { useRef, useState } from 'react';
import { readGroupName } from '../club/groups';
import { DiscardGuard } from '../components/layout/DiscardGuard';
import { Screen } from '../components/layout/Screen';
import { PlayerPicker } from '../components/players/PlayerPicker';
import { DeleteButton } from '../components/ui/AskingButton';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { Row } from '../components/ui/Stack';
import { Txt } from '../components/ui/Txt';
import { useToast } from '../context/ToastContext';
import { useGroups } from '../hooks/useLookups';
import { useRosterActions } from '../hooks/useRosterActions';
import { useSelection } from '../hooks/useSelection';

export function GroupEditScreen({ navigation, route: { params } }) {
  const groups = useGroups();
  const { saveGroup, deleteGroup } = useRosterActions();
  const toast = useToast();
  const group = groups.find(({ id }) => id === params.groupId);
  const start = group ?? { name: '', playerIds: params.playerIds ?? [] };
  const [name, setName] = useState(start.name);
  const [error, setError] = useState();
  const [selected, toggle] = useSelection(start.playerIds);
  const guard = useRef(null);
  const nameInput = useRef(null);
  const dirty =
    name !== start.name || selected.size !== start.playerIds.length || !start.playerIds.every((id) => selected.has(id));

  function save() {
    const read = readGroupName(name, groups, group?.id);
    setError(read.error);
    if (read.error) return nameInput.current.focus();
    if (!saveGroup({ name: read.value, playerIds: [...selected] }, group?.id)) return undefined;
    toast(`${read.value} saved`, { tone: 'success' });
    return guard.current.leave();
  }
  function remove() {
    guard.current.leave();
    deleteGroup(group.id);
  }

  const cancel = <Button small variant="bare" title="Cancel" onPress={() => guard.current.leave()} />;
  const footer = (
    <Row wrap gap="md">
      <Txt kind="label" role="status">{`${selected.size} selected`}</Txt>
      {group && <DeleteButton subject={group.name} consequence="Its players stay on the roster." onConfirm={remove} />}
      <Button grow title="Save" onPress={save} />
    </Row>
  );

  return (
    <Screen title={group ? 'Edit group' : 'New group'} onBack={navigation.goBack} action={cancel} footer={footer}>
      <PlayerPicker
        selected={selected}
        onToggle={toggle}
        header={
          <Field
            ref={nameInput}
            label="Group name"
            autoCapitalize="words"
            value={name}
            error={error}
            onChangeText={setName}
          />
        }
      />
      <DiscardGuard ref={guard} dirty={dirty} />
    </Screen>
  );
}
