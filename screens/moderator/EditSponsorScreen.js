import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import CheckField from '../../components/forms/CheckField.js';
import PlaceField from '../../components/forms/PlaceField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import { VERBATIM } from '../../components/forms/TextBox.js';
import TextField from '../../components/forms/TextField.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import PlacePicker from '../../components/map/PlacePicker.js';
import RemoveRow from '../../components/moderator/RemoveRow.js';
import SponsorCard from '../../components/sponsors/SponsorCard.js';
import Section from '../../components/ui/Section.js';
import { phoneText } from '../../functions/domain/contact.js';
import { sponsorSchema } from '../../functions/domain/sponsor.js';
import useEditedItem from '../../hooks/forms/useEditedItem.js';
import useEditor from '../../hooks/forms/useEditor.js';
import { deleteSponsor, saveSponsor } from '../../services/moderation.js';
import { everySponsorFeed } from '../../stores/feeds/moderatorFeeds.js';

const BLANK = {
  name: '',
  blurb: '',
  logoUrl: '',
  phone: '',
  website: '',
  location: null,
  active: true,
};
const LINK_INPUT = { inputMode: 'url', ...VERBATIM };

function formValuesOf(id, stored) {
  const values = mapValues(BLANK, (blank, name) => stored?.[name] ?? blank);
  return { ...values, id, phone: phoneText(values.phone) };
}

function Preview({ form }) {
  const sponsor = useWatch({ control: form.control });
  if (!sponsor.name) return null;
  return (
    <Section title="Preview">
      <SponsorCard sponsor={sponsor} />
    </Section>
  );
}

export default function EditSponsorScreen() {
  const { id, stored } = useEditedItem(everySponsorFeed);
  const [isPicking, setIsPicking] = useState(false);
  const { form, submit, finish } = useEditor({
    schema: sponsorSchema,
    defaultValues: formValuesOf(id, stored),
    save: (sponsor) => saveSponsor(sponsor).then(() => ({ message: `${sponsor.name} is saved.` })),
  });
  if (isPicking) return <PlacePicker form={form} onDone={() => setIsPicking(false)} />;

  return (
    <Frame
      exit="close"
      eyebrow="Moderator"
      title={stored ? 'Edit sponsor' : 'New sponsor'}
      footer={<SubmitButton form={form} submit={submit} title="Save" />}
    >
      <Page>
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        <TextField form={form} name="blurb" label="Blurb" multiline />
        <PlaceField
          form={form}
          label="Place (optional)"
          isOptional
          onPick={() => setIsPicking(true)}
        />
        <TextField form={form} name="phone" label="Phone (optional)" inputMode="tel" />
        <TextField form={form} name="website" label="Website (optional)" {...LINK_INPUT} />
        <TextField form={form} name="logoUrl" label="Logo link (optional)" {...LINK_INPUT} />
        <CheckField form={form} name="active" title="Show this sponsor" />
        <Preview form={form} />
        {stored && (
          <RemoveRow
            title="Delete sponsor"
            consequence="This can't be undone. To keep it for later, just stop showing it."
            onRemove={() => deleteSponsor(id).then(() => finish({ message: 'Deleted.' }))}
          />
        )}
      </Page>
    </Frame>
  );
}
