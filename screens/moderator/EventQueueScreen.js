import { sortBy } from 'es-toolkit';

import EventList from '../../components/events/EventList.js';
import Frame from '../../components/frame/Frame.js';
import Button from '../../components/ui/Button.js';
import useFeed from '../../hooks/data/useFeed.js';
import { useClockStore } from '../../stores/clock.js';
import { everyEventFeed } from '../../stores/feeds/moderatorFeeds.js';

const GROUPS = ['Waiting for review', 'Published', 'Ended'];

export default function EventQueueScreen({ navigation }) {
  const { now } = useClockStore();
  const { data, status } = useFeed(everyEventFeed);
  const stageOf = ({ verified, endsAt }) => (verified ? 1 + Number(endsAt <= now) : 0);
  const edit = (id) => navigation.navigate('EditEvent', { id });

  return (
    <Frame
      eyebrow="Moderator"
      title="Events"
      footer={<Button title="Add an event" onPress={edit} />}
    >
      <EventList
        feed={{ data: data && sortBy(data, [stageOf, 'startsAt']), status }}
        empty={{
          drawing: 'party',
          title: 'No events yet',
          message: 'Suggestions will wait for you here.',
        }}
        groupOf={(event) => GROUPS[stageOf(event)]}
        onChoose={edit}
      />
    </Frame>
  );
}
