import * as v from 'valibot';

import FeedState from '../../components/feedback/FeedState.js';
import { EmailField } from '../../components/forms/credentialFields.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import MenuRow from '../../components/ui/MenuRow.js';
import RoundButton from '../../components/ui/RoundButton.js';
import Section from '../../components/ui/Section.js';
import { emailSchema } from '../../functions/domain/credentials.js';
import useFeed from '../../hooks/data/useFeed.js';
import useSchemaForm from '../../hooks/forms/useSchemaForm.js';
import useAction from '../../hooks/useAction.js';
import { setModerator } from '../../services/moderation.js';
import { confirm, showToast } from '../../stores/feedback.js';
import { refreshFeed } from '../../stores/feeds/feedStore.js';
import { moderatorsFeed } from '../../stores/feeds/moderatorFeeds.js';

async function changeRole(email, isOn) {
  await setModerator(email, isOn);
  showToast(`${email} is ${isOn ? 'now' : 'no longer'} a moderator.`);
  refreshFeed(moderatorsFeed);
}

export default function ModeratorsScreen() {
  const { data: emails, status } = useFeed(moderatorsFeed);
  const { form, submit } = useSchemaForm({
    schema: v.object({ email: emailSchema }),
    defaultValues: { email: '' },
    save: ({ email }) => changeRole(email, true).then(() => form.setValue('email', '')),
  });
  const [revoke] = useAction(async (email) => {
    const message = `${email} will lose these tools at once.`;
    const question = { icon: 'shield', title: 'Remove moderator?', message, action: 'Remove' };
    if (await confirm(question)) await changeRole(email, false);
  });

  return (
    <Frame eyebrow="Moderator" title="Moderators">
      <Page>
        <EmailField
          form={form}
          hint="Use the email that they signed up with."
          autoComplete="off"
          onSubmitEditing={submit}
        />
        <SubmitButton form={form} submit={submit} title="Add moderator" />
        <Section title="The team">
          {emails?.map((email) => (
            <MenuRow key={email} icon="shield-checkmark" title={email}>
              <RoundButton
                kind="bare"
                icon="close"
                label={`Remove ${email}`}
                onPress={() => revoke(email)}
              />
            </MenuRow>
          )) ?? <FeedState status={status} count={2} />}
        </Section>
      </Page>
    </Frame>
  );
}
