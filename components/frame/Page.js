import { use } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { FootRoomContext } from '../../contexts/FootRoomContext.js';
import { RevealContext } from '../../contexts/RevealContext.js';
import useReveal from '../../hooks/forms/useReveal.js';
import EmptyState from '../feedback/EmptyState.js';
import FeedState from '../feedback/FeedState.js';
import AfterFirstFrame from './AfterFirstFrame.js';

function useScrolling() {
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: use(FootRoomContext) + SPACE.md }],
  };
}

/** A frame's scrolling body. Only its `lead` is built before the screen starts to slide in. */
export default function Page({ lead, children }) {
  const [scrollRef, reveal] = useReveal();
  return (
    <ScrollView ref={scrollRef} tabIndex={0} {...useScrolling()}>
      {lead}
      <AfterFirstFrame>
        <RevealContext value={reveal}>{children}</RevealContext>
      </AfterFirstFrame>
    </ScrollView>
  );
}

/** A body that lists a feed's data, or else says that it is loading, empty, failed or offline. */
export function ListPage({ feed, empty, header, renderItem, ...props }) {
  return (
    <AfterFirstFrame>
      <FlatList
        data={feed.data}
        renderItem={renderItem}
        initialNumToRender={7}
        windowSize={3}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={feed.data ? <EmptyState {...empty} /> : <FeedState {...feed} />}
        {...useScrolling()}
        {...props}
      />
    </AfterFirstFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.md },
  header: { gap: SPACE.md },
});
