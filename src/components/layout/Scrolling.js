import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../styles/theme';
import { Stack } from '../ui/Stack';

// With the keyboard up, the first tap on a button presses it.
const SCROLLING = { keyboardShouldPersistTaps: 'handled', tabIndex: 0 };
// A filtered list must not try to keep its old first row in view.
const FREE_POSITION = { disabled: true };
// FlashList measures its first rows two at a time, with a pass of layout for each pair.
const FIRST_ROWS = { initialDrawBatchSize: 6 };
const NO_ROWS = [];
// Pixels of rows drawn beyond the screen. Each is work for the tap or keystroke that changes the list.
const DRAW_AHEAD = 150;

function usePadding() {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xl + bottom };
}

/** Scrolls back to the top whenever `topOn` changes. */
export function Page({ topOn, children, ...props }) {
  const view = useRef(null);
  const shown = useRef(topOn);
  useEffect(() => {
    if (topOn !== shown.current) view.current.scrollTo({ y: 0, animated: false });
    shown.current = topOn;
  }, [topOn]);
  return (
    <ScrollView ref={view} contentContainerStyle={[usePadding(), styles.page]} {...SCROLLING} {...props}>
      {children}
    </ScrollView>
  );
}

/** A browser reports a row's size a moment late. FlashList throws if a search has removed the row by then. */
function Cell({ onLayout, index: _index, ...props }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/** A list of any length. Its header scrolls away with it, so large text never leaves the rows without room. */
export function List({ header, titles, footer, data, ...props }) {
  // The header answers the tap that opened the list, and the rows follow.
  const opened = useDeferredValue(true, false);
  return (
    <FlashList
      contentContainerStyle={usePadding()}
      data={opened ? data : NO_ROWS}
      overrideProps={FIRST_ROWS}
      drawDistance={DRAW_AHEAD}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={FREE_POSITION}
      ListHeaderComponent={
        <>
          {header ? <Stack style={styles.header}>{header}</Stack> : null}
          {titles}
        </>
      }
      ListFooterComponent={footer ? <Stack>{footer}</Stack> : null}
      {...SCROLLING}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.md },
  header: { marginBottom: SPACE.md },
});
