import { Platform } from 'react-native';

import EventFacts from '../../components/events/EventFacts.js';
import AbsentFrame from '../../components/frame/AbsentFrame.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import PlaceSnippet from '../../components/map/PlaceSnippet.js';
import Button from '../../components/ui/Button.js';
import Caption from '../../components/ui/Caption.js';
import Card from '../../components/ui/Card.js';
import RoundButton from '../../components/ui/RoundButton.js';
import Type from '../../components/ui/Type.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useEvents } from '../../hooks/data/useListings.js';
import useAction from '../../hooks/useAction.js';
import { calendarEntryOf, calendarFileOf } from '../../utils/calendarEntry.js';
import { itemWithId } from '../../utils/feedItem.js';
import { directionsLink } from '../../utils/links.js';
import { dayText } from '../../utils/text/timeText.js';

export default function EventScreen({ route }) {
  const { addToCalendar, openMaps, shareFile } = useAdapters();
  const feed = itemWithId(useEvents(), route.params.id);
  const event = feed.data;
  const [share] = useAction(() => shareFile(calendarFileOf(calendarEntryOf(event))));
  const [remember] = useAction(() => addToCalendar(calendarEntryOf(event)));
  const [showWay] = useAction(() =>
    openMaps(directionsLink(event.location, event.title, Platform.OS)),
  );
  if (!event) return <AbsentFrame thing="event" feed={feed} />;

  return (
    <Frame
      eyebrow="Verified event"
      title={dayText(event.startsAt)}
      actions={<RoundButton icon="share-outline" label="Share" onPress={share} />}
      footer={<Button title="Directions" icon="navigate" onPress={showWay} />}
    >
      <Page>
        <Card>
          <EventFacts event={event} />
          <Type>{event.description}</Type>
        </Card>
        <PlaceSnippet point={event.location} />
        <Button kind="secondary" title="Add to calendar" icon="calendar" onPress={remember} />
        {event.sponsored && <Caption isCentered>Featured events are paid for by sponsors.</Caption>}
      </Page>
    </Frame>
  );
}
