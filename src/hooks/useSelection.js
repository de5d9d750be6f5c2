import { useCallback, useState } from 'react';

/** A set that is ticked and unticked. Returns [selected, toggle, setSelected]. */
export function useSelection(initial = []) {
  const [selected, setSelected] = useState(() => new Set(initial));
  const toggle = useCallback(
    (item) =>
      setSelected((before) => {
        const after = new Set(before);
        if (!after.delete(item)) after.add(item);
        return after;
      }),
    [],
  );
  return [selected, toggle, setSelected];
}
