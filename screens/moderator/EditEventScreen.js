import { pick } from 'es-toolkit';

import EventForm, { blankEvent } from '../../components/events/EventForm.js';
import CheckField from '../../components/forms/CheckField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import RemoveRow from '../../components/moderator/RemoveRow.js';
import { eventSchema } from '../../functions/domain/event.js';
import useEditedItem from '../../hooks/forms/useEditedItem.js';
import useEditor from '../../hooks/forms/useEditor.js';
import { removeEvent, saveEvent } from '../../services/moderation.js';
import { everyEventFeed } from '../../stores/feeds/moderatorFeeds.js';

function wordsFor(stored) {
  if (!stored) return { title: 'New event', save: 'Publish' };
  return stored.verified
    ? { title: 'Edit event', save: 'Save', remove: 'Remove event' }
    : { title: 'Review event', save: 'Verify and publish', remove: 'Decline suggestion' };
}

export default function EditEventScreen() {
  const { id, stored } = useEditedItem(everyEventFeed);
  const blank = { ...blankEvent(id), sponsored: false };
  const words = wordsFor(stored);
  const { form, submit, finish } = useEditor({
    schema: eventSchema,
    defaultValues: stored ? pick(stored, Object.keys(blank)) : blank,
    save: (event) => saveEvent(event).then(() => ({ message: 'The event is published.' })),
  });

  return (
    <EventForm
      form={form}
      eyebrow="Moderator"
      title={words.title}
      footer={<SubmitButton form={form} submit={submit} title={words.save} />}
    >
      <CheckField form={form} name="sponsored" title="Featured, because a sponsor paid for it" />
      {stored && (
        <RemoveRow
          title={words.remove}
          consequence="It won't be listed, and this can't be undone."
          onRemove={() => removeEvent(id).then(() => finish({ message: 'The event is gone.' }))}
        />
      )}
    </EventForm>
  );
}
