import { eventTimeText } from '../../utils/text/eventText.js';
import { spoken } from '../../utils/text/phrases.js';
import Card from '../ui/Card.js';
import Section from '../ui/Section.js';
import EventFacts from './EventFacts.js';

/** With a `heading`, the card opens a group. */
export default function EventCard({ event, heading, onPress }) {
  const label = spoken(
    event.title,
    eventTimeText(event),
    event.areaLabel,
    event.sponsored && 'Featured',
    event.familyFriendly && 'Family-friendly',
  );
  const card = (
    <Card label={label} edge={event.sponsored ? 'sponsor' : 'line'} onPress={onPress}>
      <EventFacts event={event} />
    </Card>
  );
  return heading ? <Section title={heading}>{card}</Section> : card;
}
