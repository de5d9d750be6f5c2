import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useSessionActions } from '../../hooks/useSession';
import { useTimeLeft } from '../../hooks/useTimeLeft';
import { formatClock } from '../../utils/dates';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touch } from '../ui/Touch';
import { Txt } from '../ui/Txt';

const RING = { size: 30, radius: 13, width: 3, steps: 40 };
const RING_LENGTH = 2 * Math.PI * RING.radius;

const ProgressRing = memo(function ProgressRing({ share, tone, icon }) {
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
});

function Countdown({ game, gameMinutes }) {
  const seconds = useTimeLeft(game, gameMinutes, 1000);
  return (
    <Txt role="timer" kind="heading" tone={seconds ? 'text' : 'danger'} style={styles.digits}>
      {seconds ? formatClock(seconds) : 'Time is up'}
    </Txt>
  );
}

/** A tap starts one court's timer, pauses it, or resets it once time is up. */
function ClockButton({ game, courtName, gameMinutes }) {
  const { startTimers, pauseTimers, resetTimers } = useSessionActions();
  const stepsLeft = useTimeLeft(game, gameMinutes, (gameMinutes * 60_000) / RING.steps);
  let state = { verb: 'Start', icon: 'play', tone: 'muted', act: startTimers };
  if (!stepsLeft) state = { verb: 'Reset', icon: 'reset', tone: 'danger', act: resetTimers };
  else if (game.timerStartedAt) state = { verb: 'Pause', icon: 'pause', tone: 'success', act: pauseTimers };

  return (
    <Touch
      label={`${state.verb} the clock on ${courtName}`}
      style={styles.clock}
      onPress={() => state.act(game.courtId)}
    >
      <ProgressRing share={stepsLeft / RING.steps} tone={state.tone} icon={state.icon} />
    </Touch>
  );
}

export function GameControls({ game, courtName, gameMinutes, onSubstitute }) {
  const substitute = useCallback(() => onSubstitute(game.courtId), [onSubstitute, game.courtId]);
  return (
    <Row gap="xs" wrap>
      <Button
        small
        variant="bare"
        icon="substitute"
        title="Sub"
        label={`Substitute on ${courtName}`}
        onPress={substitute}
      />
      <Countdown game={game} gameMinutes={gameMinutes} />
      <ClockButton game={game} courtName={courtName} gameMinutes={gameMinutes} />
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center', justifyContent: 'center' },
  digits: { fontVariant: ['tabular-nums'] },
  ring: { width: RING.size, height: RING.size, justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
