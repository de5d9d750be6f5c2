import { useCallback, useState } from 'react';
import { toggled } from '../utils/sets';

/** A set that is ticked and unticked. Returns [selected, toggle]. */
export function useSelection(initial = []) {
  const [selected, setSelected] = useState(() => new Set(initial));
  const toggle = useCallback((item) => setSelected((before) => toggled(before, item)), []);
  return [selected, toggle];
}
