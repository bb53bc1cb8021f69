import { useState } from 'react';

import { HOUR, inKnoxville } from '../../functions/domain/time.js';
import { clockNow } from '../../stores/clock.js';
import CheckField from '../forms/CheckField.js';
import DateTimeField from '../forms/DateTimeField.js';
import PlaceField from '../forms/PlaceField.js';
import TextField from '../forms/TextField.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';
import PlacePicker from '../map/PlacePicker.js';

export function blankEvent(id) {
  const tomorrow = inKnoxville(clockNow()).plus({ days: 1 });
  const startsAt = tomorrow.set({ hour: 17 }).startOf('hour').toMillis();
  const words = { title: '', description: '', areaLabel: '' };
  return {
    id,
    ...words,
    startsAt,
    endsAt: startsAt + 2 * HOUR,
    location: null,
    familyFriendly: false,
  };
}

/** The screen for suggesting or editing an event. `children` follow its fields. */
export default function EventForm({ form, children, ...frame }) {
  const [isPicking, setIsPicking] = useState(false);
  if (isPicking) return <PlacePicker form={form} onDone={() => setIsPicking(false)} />;

  return (
    <Frame exit="close" {...frame}>
      <Page>
        <TextField form={form} name="title" label="Title" autoCapitalize="words" />
        <TextField form={form} name="areaLabel" label="Venue or area" autoCapitalize="words" />
        <PlaceField
          form={form}
          label="Place"
          hint="It must be a public venue, like a park, church or school. Never a home."
          onPick={() => setIsPicking(true)}
        />
        <DateTimeField form={form} name="startsAt" label="Start" carries="endsAt" />
        <DateTimeField form={form} name="endsAt" label="End" />
        <TextField form={form} name="description" label="Description" multiline />
        <CheckField form={form} name="familyFriendly" title="Family-friendly" />
        {children}
      </Page>
    </Frame>
  );
}
