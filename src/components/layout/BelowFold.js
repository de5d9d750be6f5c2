import { memo, useDeferredValue } from 'react';

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (_, next) => next.held,
);

/**
 * Content that is out of view when a tap is answered. It is drawn a moment later, at first and whenever `version`
 * changes. Any other change, such as a typed score, shows at once.
 */
export function BelowFold({ version, children }) {
  const drawn = useDeferredValue(version, null);
  return drawn === null ? null : <Held held={drawn !== version}>{children}</Held>;
}
