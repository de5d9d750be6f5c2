import { Screen } from '../components/layout/Screen';
import { PlayerPicker } from '../components/players/PlayerPicker';
import { SetupSteps } from '../components/session/SetupSteps';
import { Button } from '../components/ui/Button';
import { Chip } from '../components/ui/Pills';
import { Row } from '../components/ui/Stack';
import { Txt } from '../components/ui/Txt';
import { MAX_SESSION_PLAYERS } from '../config/limits';
import { useLastSession } from '../hooks/useHistory';
import { useGroups } from '../hooks/useLookups';
import { useSetupPlayers } from '../hooks/useSetupDraft';
import { sortByName } from '../roster';

export function SetupPlayersScreen({ navigation }) {
  const groups = sortByName(useGroups());
  const lastSession = useLastSession();
  const { playerIds, togglePlayer, addGroup, repeat, clear } = useSetupPlayers();
  const count = playerIds.size;
  let advice = null;
  if (count < 4) advice = 'Choose at least 4';
  if (count > MAX_SESSION_PLAYERS) advice = `A session holds at most ${MAX_SESSION_PLAYERS} players`;

  const header = (
    <>
      <SetupSteps step={1} />
      {(lastSession || groups.length > 0) && (
        <Row wrap>
          {lastSession && <Chip text="Same as last time" onPress={() => repeat(lastSession)} />}
          {groups.map((group) => (
            <Chip
              key={group.id}
              text={`${group.name} (${group.playerIds.length})`}
              selected={group.playerIds.length > 0 && group.playerIds.every((id) => playerIds.has(id))}
              onPress={() => addGroup(group)}
            />
          ))}
        </Row>
      )}
    </>
  );
  const footer = (
    <Row wrap gap="md" style={STEADY}>
      <Txt kind="label" role="status">{`${count} selected`}</Txt>
      {advice ? (
        <Txt tone="muted">{advice}</Txt>
      ) : (
        <Button grow title="Continue" onPress={() => navigation.navigate('SetupCourts')} />
      )}
    </Row>
  );
  const clearButton = count > 0 && <Button small variant="bare" title="Clear" onPress={clear} />;

  return (
    <Screen title="New session" onBack={navigation.goBack} action={clearButton} footer={footer}>
      <PlayerPicker header={header} selected={playerIds} onToggle={togglePlayer} />
    </Screen>
  );
}

// As tall as Continue, so that the list does not jump when it appears.
const STEADY = { minHeight: 50, alignContent: 'center' };
