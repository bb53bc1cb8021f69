import { memo, use } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { FootRoomContext } from '../../contexts/FootRoomContext.js';
import { RevealContext } from '../../contexts/RevealContext.js';
import useReveal from '../../hooks/forms/useReveal.js';
import EmptyState from '../feedback/EmptyState.js';
import FeedState from '../feedback/FeedState.js';
import AfterFirstFrame from './AfterFirstFrame.js';

function useScrolling(contentStyle) {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      contentStyle,
      { paddingBottom: use(FootRoomContext) + SPACE.md },
    ],
  };
}

/** A frame's scrolling body. Only its `lead` is built before the screen starts to slide in. */
export default function Page({ lead, children }) {
  const [scrollRef, reveal] = useReveal();
  return (
    <ScrollView ref={scrollRef} tabIndex={0} {...useScrolling(styles.spaced)}>
      {lead}
      <AfterFirstFrame>
        <RevealContext value={reveal}>{children}</RevealContext>
      </AfterFirstFrame>
    </ScrollView>
  );
}

/** Not a `gap`: a list whose window ends in one finds no row there, and builds them all. */
const RowSpace = memo(function RowSpace() {
  return <View style={styles.rowSpace} />;
});

/** A body that lists a feed's data, or else says that it is loading, empty, failed or offline. */
export function ListPage({ feed, empty, header, renderItem, ...props }) {
  return (
    <AfterFirstFrame>
      <FlatList
        // With a steady `renderItem`, this spares the cells that have not changed.
        strictMode
        data={feed.data}
        renderItem={renderItem}
        initialNumToRender={7}
        // A tap cannot interrupt a batch.
        maxToRenderPerBatch={3}
        windowSize={3}
        ItemSeparatorComponent={RowSpace}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={[styles.spaced, styles.rowSpace]}
        ListEmptyComponent={feed.data ? <EmptyState {...empty} /> : <FeedState {...feed} />}
        {...useScrolling()}
        {...props}
      />
    </AfterFirstFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  spaced: { gap: SPACE.md },
  rowSpace: { paddingBottom: SPACE.md },
});
