import * as v from 'valibot';

import { PasswordField } from '../../components/forms/credentialFields.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import Card from '../../components/ui/Card.js';
import Type from '../../components/ui/Type.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { passwordSchema } from '../../functions/domain/credentials.js';
import { useUid } from '../../hooks/data/useUser.js';
import useSchemaForm from '../../hooks/forms/useSchemaForm.js';
import { showToast } from '../../stores/feedback.js';
import { deleteEverything } from '../../stores/leaving.js';

export default function DeleteAccountScreen({ navigation }) {
  const { pushGateway } = useAdapters();
  const uid = useUid();
  const { form, submit } = useSchemaForm({
    schema: v.object({ password: passwordSchema }),
    defaultValues: { password: '' },
    async save({ password }) {
      await deleteEverything(uid, password, pushGateway);
      showToast('Your account is deleted.');
      navigation.popTo('Home');
    },
  });

  return (
    <Frame
      eyebrow="This can't be undone"
      title="Delete account?"
      footer={<SubmitButton form={form} submit={submit} kind="danger" title="Delete my account" />}
    >
      <Page>
        <Card edge="danger">
          <Type kind="heading">Everything of yours goes</Type>
          <Type tone="muted">
            Your votes, reports, saved neighborhoods, flags and waiting suggestions are deleted, and
            scores are worked out again without them. To confirm, enter your password.
          </Type>
        </Card>
        <PasswordField form={form} enterKeyHint="done" />
      </Page>
    </Frame>
  );
}
