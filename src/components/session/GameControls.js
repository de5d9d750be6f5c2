import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { useSessionActions } from '../../hooks/useSession';
import { SPACE } from '../../styles/theme';
import { formatClock } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touch } from '../ui/Touch';
import { Txt } from '../ui/Txt';

const RING = { size: 30, radius: 13, width: 3 };
const RING_LENGTH = 2 * Math.PI * RING.radius;

function ProgressRing({ share, tone, icon }) {
  const { colors } = useTheme();
  const circle = { cx: RING.size / 2, cy: RING.size / 2, r: RING.radius, strokeWidth: RING.width, fill: 'none' };
  return (
    <Row style={styles.ring}>
      <Svg width={RING.size} height={RING.size} style={styles.arc} aria-hidden>
        <Circle {...circle} stroke={colors.border} />
        <Circle {...circle} stroke={colors[tone]} strokeDasharray={[share * RING_LENGTH, RING_LENGTH]} />
      </Svg>
      <Icon name={icon} tone={tone} size={16} />
    </Row>
  );
}

/** One court's timer. A tap starts it, pauses it, or resets it once time is up. */
function GameClock({ game, courtName, gameMinutes }) {
  const { startTimers, pauseTimers, resetTimers } = useSessionActions();
  const seconds = useRemainingSeconds(game, gameMinutes);
  let state = { verb: 'Start', icon: 'play', tone: 'muted', act: startTimers };
  if (!seconds) state = { verb: 'Reset', icon: 'reset', tone: 'danger', act: resetTimers };
  else if (game.timerStartedAt) state = { verb: 'Pause', icon: 'pause', tone: 'success', act: pauseTimers };
  const text = seconds ? formatClock(seconds) : 'Time is up';

  return (
    <Touch
      label={`${text} on ${courtName}. ${state.verb} this clock`}
      style={styles.clock}
      onPress={() => state.act(game.courtId)}
    >
      <Txt kind="heading" tone={seconds ? 'text' : 'danger'} style={styles.digits}>
        {text}
      </Txt>
      <ProgressRing share={seconds / (60 * gameMinutes)} tone={state.tone} icon={state.icon} />
    </Touch>
  );
}

export function GameControls({ game, courtName, gameMinutes, onSubstitute }) {
  return (
    <Row gap="xs" wrap>
      <Button
        small
        variant="bare"
        icon="substitute"
        title="Sub"
        label={`Substitute on ${courtName}`}
        onPress={() => onSubstitute(game.courtId)}
      />
      <GameClock game={game} courtName={courtName} gameMinutes={gameMinutes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
  ring: { width: RING.size, height: RING.size, justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
