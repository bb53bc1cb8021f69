import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import EventForm, { blankEvent } from '../../components/events/EventForm.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { suggestionSchema } from '../../functions/domain/event.js';
import useEditor from '../../hooks/forms/useEditor.js';
import { suggestEvent } from '../../services/listings.js';

export default function SuggestEventScreen({ navigation }) {
  const [defaultValues] = useState(() => blankEvent(randomUUID()));
  const { form, submit } = useEditor({
    schema: suggestionSchema,
    defaultValues,
    save: (event) =>
      suggestEvent(event).then(() => ({ message: 'Thanks! A moderator will take a look.' })),
    leave: () => navigation.popTo('MySuggestions'),
  });

  return (
    <EventForm
      form={form}
      eyebrow="A moderator checks it first"
      title="Suggest an event"
      footer={<SubmitButton form={form} submit={submit} title="Send suggestion" />}
    />
  );
}
