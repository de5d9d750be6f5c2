import { AskingButton } from '../../components/ui/AskingButton';
import { useToast } from '../../context/ToastContext';
import { hasScore, isUntouched } from '../../engine';
import { useSessionActions } from '../../hooks/useSession';

/** Takes back the last Confirm. It asks first only if something would be lost. */
export function UndoButton({ round }) {
  const { undoConfirm } = useSessionActions();
  const toast = useToast();
  const question = !isUntouched(round) && {
    danger: true,
    icon: 'undo',
    title: `Undo round ${round.index}?`,
    text: `Its ${round.games.some(hasScore) ? 'scores' : 'timers'} will be lost.`,
    confirm: 'Undo',
  };
  const undo = () => undoConfirm() && toast(`Round ${round.index} was undone`);
  return (
    <AskingButton
      small
      grow
      variant="ghost"
      icon="undo"
      title={`Undo round ${round.index}`}
      question={question}
      onConfirm={undo}
    />
  );
}
