import { useState } from 'react';
import { HeaderCard } from '../components/layout/HeaderCard';
import { Screen } from '../components/layout/Screen';
import { Page } from '../components/layout/Scrolling';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useClubState } from '../context/ClubContext';

const NAMES = {
  players: 'Players',
  groups: 'Groups',
  settings: 'Settings',
  sessions: 'Recent sessions',
  formatVersion: 'Format version',
};
const CAUSES = {
  unreadable: 'the device could not read this.',
  damaged: 'what is stored is damaged.',
  newer: 'saved by a newer version of this app. Update the app to open it.',
};

function UnopenedData({ problems, setAside }) {
  const open = useClubState((state) => state.open);
  const [failed, setFailed] = useState(false);
  const goOn = () => setAside().then(open, () => setFailed(true));

  return (
    <EmptyState
      icon="danger"
      tone="danger"
      title="Some saved data could not be opened"
      text={`Nothing has been changed or deleted.${setAside ? ' You can keep that data aside, untouched, and go on with the rest.' : ''}`}
    >
      {problems.map(({ name, cause }) => (
        <Banner key={name} tone="warning" text={`${NAMES[name]}: ${CAUSES[cause]}`} />
      ))}
      {failed && (
        <Banner
          tone="danger"
          role="alert"
          text="It could not be set aside. Free some space on the device and try again."
        />
      )}
      <Button title="Try again" onPress={open} />
      {setAside && <Button variant="ghost" title="Keep it aside and go on" onPress={goOn} />}
    </EmptyState>
  );
}

/** Shown in place of the app while its data cannot be used. */
export function StartupScreen() {
  const blocked = useClubState((state) => state.blocked);
  return (
    <Screen>
      <Page>
        <HeaderCard eyebrow="Pickleball" title="Session Organiser" />
        {blocked ? (
          <UnopenedData {...blocked} />
        ) : (
          <EmptyState
            icon="info"
            title="The app is open in another tab"
            text="Use that tab, or close it and reload this one."
          />
        )}
      </Page>
    </Screen>
  );
}
