import { use } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { FootRoomContext } from '../../contexts/FootRoomContext.js';
import { RevealContext } from '../../contexts/RevealContext.js';
import useReveal from '../../hooks/forms/useReveal.js';
import EmptyState from '../feedback/EmptyState.js';
import FeedState from '../feedback/FeedState.js';

function useScrolling() {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: use(FootRoomContext) + SPACE.md }],
  };
}

/** A frame's scrolling body. */
export default function Page({ children }) {
  const [scrollRef, reveal] = useReveal();
  return (
    <ScrollView ref={scrollRef} tabIndex={0} {...useScrolling()}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** A body that lists a feed's data, or else says that it is loading, empty, failed or offline. */
export function ListPage({ feed, empty, header, renderItem, ...props }) {
  return (
    <FlatList
      data={feed.data}
      renderItem={renderItem}
      initialNumToRender={7}
      windowSize={5}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={feed.data ? <EmptyState {...empty} /> : <FeedState {...feed} />}
      {...useScrolling()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  header: { gap: SPACE.md },
});
