import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useSessionActions } from './useSession';

const NOBODY = [];

/** Tap one player of the preview, then another, and they swap. A selection lasts only as long as its `round`. */
export function useSwapping(round) {
  const { swapPlayers } = useSessionActions();
  const [selection, setSelection] = useState(null);
  const [swappedIds, setSwappedIds] = useState(NOBODY);
  const selectedId = selection?.round === round ? selection?.playerId : undefined;

  // Read through a ref, so that `tap` stays the same and only the tapped player is drawn again.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { round, selectedId };
  });

  const tap = useCallback(
    (playerId) => {
      const firstId = latest.current.selectedId;
      const swapped = firstId && firstId !== playerId && swapPlayers(firstId, playerId);
      setSwappedIds(swapped ? [firstId, playerId] : NOBODY);
      setSelection(firstId ? null : { round: latest.current.round, playerId });
    },
    [swapPlayers],
  );

  return { selectedId, swappedIds, tap };
}
