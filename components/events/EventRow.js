import Card from '../ui/Card.js';
import Section from '../ui/Section.js';
import EventFacts from './EventFacts.js';

/** With a `heading`, the card opens a group. */
export default function EventRow({ event, heading, onPress }) {
  const card = (
    <Card edge={event.sponsored ? 'sponsor' : 'line'} onPress={onPress}>
      <EventFacts event={event} />
    </Card>
  );
  return heading ? <Section title={heading}>{card}</Section> : card;
}
