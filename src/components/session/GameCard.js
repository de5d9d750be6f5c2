import { memo } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { MAX_SCORE } from '../../config/limits';
import { playersIn, winnerOf } from '../../engine';
import { useNamesOf } from '../../hooks/useLookups';
import { wholeNumberIn } from '../../utils/numbers';
import { Input } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Badge } from '../ui/Pills';
import { Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { CourtCard } from './CourtCard';
import { GameControls } from './GameControls';
import { gameSentence, namesOf } from './wording';

function ScoreBox({ label, score, won, onChange }) {
  const styles = useStyles();
  // Text that is not a score goes on as NaN, which the engine refuses with the reason.
  const read = (text) => (text === '' ? null : (wholeNumberIn(text, { min: 0, max: MAX_SCORE }) ?? NaN));
  return (
    <Input
      aria-label={label}
      inputMode="numeric"
      returnKeyType="done"
      placeholder="–"
      selectOnFocus
      style={[styles.score, won && styles.won]}
      value={String(score ?? '')}
      onChangeText={(text) => onChange(read(text))}
    />
  );
}

/**
 * A game that counts. With `onScore` its scores can be typed. With `gameMinutes` it is in play, and has a clock.
 * `linkedA` and `linkedB` mark fixed partners.
 */
export const GameCard = memo(function GameCard(props) {
  const { game, roundIndex, courtName, minRating, scoring, onScore, gameMinutes, onSubstitute } = props;
  const styles = useStyles();
  const nameOf = useNamesOf(playersIn(game));

  function team(side) {
    const [ids, score, won] = [game[`team${side}`], game[`score${side}`], winnerOf(game) === side];
    return (
      <Row>
        <Row wrap fill gap="none" style={styles.team}>
          <Txt kind="name" unspoken>
            {nameOf(ids[0])}
          </Txt>
          {props[`linked${side}`] ? (
            <Row accessible role="img" aria-label={`${namesOf(ids, nameOf)} are fixed partners`}>
              <Icon name="link" tone="info" />
            </Row>
          ) : (
            <Txt tone="muted" unspoken>
              &
            </Txt>
          )}
          <Txt kind="name" unspoken>
            {nameOf(ids[1])}
          </Txt>
        </Row>
        {scoring && onScore && (
          <ScoreBox
            label={`Score for ${namesOf(ids, nameOf)}`}
            score={score}
            won={won}
            onChange={(value) => onScore({ roundIndex, courtId: game.courtId, side, score: value })}
          />
        )}
        {scoring && !onScore && score !== null && (
          <Badge kind="heading" tone={won ? 'success' : 'muted'} text={String(score)} />
        )}
      </Row>
    );
  }

  return (
    <CourtCard
      name={courtName}
      minRating={minRating}
      sentence={gameSentence(courtName, game, nameOf)}
      corner={
        gameMinutes ? (
          <GameControls game={game} courtName={courtName} gameMinutes={gameMinutes} onSubstitute={onSubstitute} />
        ) : null
      }
      teamA={team('A')}
      teamB={team('B')}
    />
  );
});

const useStyles = themedStyles(({ colors, type, textWidth }) => ({
  team: { columnGap: 6, minHeight: 32, alignContent: 'center' },
  score: { ...type.figure, width: textWidth(56), paddingHorizontal: 0, paddingVertical: 0, textAlign: 'center' },
  won: { borderColor: colors.success, backgroundColor: colors.successFill, color: colors.success },
}));
