import { memo } from 'react';
import { ListCard } from '../../components/ui/ListCard';
import { Badge } from '../../components/ui/Pills';
import { FIELD_LABELS, ratingText, textsOf } from '../../roster';

const BADGES = { new: ['New', 'success'], matched: ['Matched', 'info'], error: ['Error', 'danger'] };

const shown = (value) => (typeof value === 'number' ? ratingText(value) : value || 'none');

function detailOf({ status, line, reason, changes, player, unsure }) {
  if (status === 'error') return `Row ${line}: ${reason}`;
  if (status === 'matched') {
    return (
      changes.map(({ field, from, to }) => `${FIELD_LABELS[field]}: ${shown(from)} → ${shown(to)}`).join('\n') ||
      'No change'
    );
  }
  const { rating, email, phone } = textsOf(player);
  return [unsure && 'May not be a name', rating, email, phone].filter(Boolean).join(' · ');
}

export const titleOf = ({ player, label }) => player?.name ?? (label || 'No name');

export const ImportRow = memo(function ImportRow({ row, ticked, onToggle }) {
  const [text, tone] = BADGES[row.status];
  const choice = row.status !== 'error' && { checked: ticked, onPress: () => onToggle(row.line) };
  return (
    <ListCard title={titleOf(row)} detail={detailOf(row)} {...choice}>
      <Badge text={text} tone={tone} />
    </ListCard>
  );
});
