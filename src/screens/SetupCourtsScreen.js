import { useState } from 'react';
import { Screen } from '../components/layout/Screen';
import { Page } from '../components/layout/Scrolling';
import { CourtsEditor } from '../components/session/CourtsEditor';
import { GameLengthField } from '../components/session/GameLengthField';
import { SetupSteps } from '../components/session/SetupSteps';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SwitchRow } from '../components/ui/SwitchRow';
import { Txt } from '../components/ui/Txt';
import { useToast } from '../context/ToastContext';
import { useSetupCourts } from '../hooks/useSetupDraft';
import { countOf } from '../utils/words';

export function SetupCourtsScreen({ navigation }) {
  const { playerCount, courts, minutes, scoring, valid, update, begin } = useSetupCourts();
  const toast = useToast();
  const [checked, setChecked] = useState(false);

  function start() {
    setChecked(true);
    if (!valid) return toast('Check the fields marked in red', { tone: 'warning' });
    // Set-up leaves the stack, so Back from the preview goes to the live screen.
    return begin() && navigation.reset({ index: 1, routes: [navigation.getState().routes[0], { name: 'Preview' }] });
  }

  return (
    <Screen title="New session" onBack={navigation.goBack} footer={<Button title="Continue" onPress={start} />}>
      <Page>
        <SetupSteps step={2} />
        <Txt tone="muted">{`${countOf(playerCount, 'player')} on ${countOf(courts.length, 'court')}`}</Txt>
        <CourtsEditor drafts={courts} checked={checked} onChange={(drafts) => update({ courts: drafts })} />
        <Card>
          <GameLengthField
            label="Game length in minutes"
            value={minutes}
            onChangeText={(text) => update({ minutes: text })}
          />
          <SwitchRow
            label="Scoring"
            detail="Each game can be given a score."
            value={scoring}
            onChange={(value) => update({ scoring: value })}
          />
        </Card>
      </Page>
    </Screen>
  );
}
