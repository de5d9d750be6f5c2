import { Linking } from 'react-native';
import { useToast } from '../../context/ToastContext';
import { useGroups } from '../../hooks/useLookups';
import { contactLinks, sortByName } from '../../roster';
import { Button } from '../ui/Button';
import { Badge } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const WAYS = { call: 'Call', text: 'Text', email: 'E-mail' };

/** Call, Text and E-mail where a saved player has the details, and the groups they are in. */
export function PlayerContacts({ player }) {
  const toast = useToast();
  const groups = sortByName(useGroups()).filter(({ playerIds }) => playerIds.includes(player.id));
  const links = Object.entries(contactLinks(player)).filter(([, link]) => link);
  const open = (link) =>
    Linking.openURL(link).catch(() => toast('No app on this device can do that', { tone: 'warning' }));

  return (
    <>
      {links.length > 0 && (
        <Row wrap>
          {links.map(([way, link]) => (
            <Button key={way} small grow variant="secondary" icon={way} title={WAYS[way]} onPress={() => open(link)} />
          ))}
        </Row>
      )}
      {groups.length > 0 && (
        <Row wrap>
          <Txt kind="smallLabel" tone="muted">
            Groups
          </Txt>
          {groups.map(({ id, name }) => (
            <Badge key={id} text={name} />
          ))}
        </Row>
      )}
    </>
  );
}
