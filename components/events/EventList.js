import { ListPage } from '../frame/Page.js';
import EventRow from './EventRow.js';

/** A feed of events, with a heading wherever `groupOf` changes. */
export default function EventList({ feed, groupOf, onChoose, ...list }) {
  function renderItem({ item, index }) {
    const group = groupOf(item);
    const opensGroup = index === 0 || groupOf(feed.data[index - 1]) !== group;
    return (
      <EventRow event={item} heading={opensGroup && group} onPress={() => onChoose(item.id)} />
    );
  }
  return <ListPage feed={feed} renderItem={renderItem} {...list} />;
}
