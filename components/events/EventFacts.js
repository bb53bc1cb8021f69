import { useClockStore } from '../../stores/clock.js';
import { eventTimeText } from '../../utils/text/eventText.js';
import Caption from '../ui/Caption.js';
import { Column, Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';
import Type from '../ui/Type.js';

export default function EventFacts({ event }) {
  const isOn = useClockStore(({ now }) => event.startsAt <= now);
  return (
    <>
      <Column gap="xs">
        <Type kind="heading">{event.title}</Type>
        <Caption icon="time-outline">{eventTimeText(event)}</Caption>
        <Caption icon="location-outline">{event.areaLabel}</Caption>
      </Column>
      {(isOn || event.sponsored || event.familyFriendly) && (
        <Row gap="xs" wraps>
          {isOn && <Pill kind="accent" text="On now" />}
          {event.sponsored && <Pill kind="sponsor" icon="star" text="Featured" />}
          {event.familyFriendly && <Pill icon="people" text="Family-friendly" />}
        </Row>
      )}
    </>
  );
}
