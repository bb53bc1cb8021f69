import { useState } from 'react';
import * as v from 'valibot';

import TermsField from '../../components/account/TermsField.js';
import Banner from '../../components/feedback/Banner.js';
import { EmailField, PasswordField } from '../../components/forms/credentialFields.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import Button from '../../components/ui/Button.js';
import { Column } from '../../components/ui/layout.js';
import Type from '../../components/ui/Type.js';
import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
} from '../../functions/domain/credentials.js';
import useSchemaForm from '../../hooks/forms/useSchemaForm.js';
import { requestPasswordReset, signIn, signUp } from '../../services/auth.js';
import { showToast } from '../../stores/feedback.js';

const MODES = {
  signIn: {
    title: 'Sign in',
    intro: 'An account keeps the scores honest. Nobody ever sees who voted or reported.',
    schema: v.object({ email: emailSchema, password: passwordSchema }),
    send: signIn,
    links: { signUp: 'New here? Create an account', reset: 'Forgot your password?' },
  },
  signUp: {
    title: 'Create account',
    intro: 'All we need is an email and a password. No name, and nothing about your kids.',
    schema: v.object({
      email: emailSchema,
      password: newPasswordSchema,
      acceptsTerms: v.literal(true, 'Please accept the terms to create an account.'),
    }),
    send: signUp,
    links: { signIn: 'I already have an account' },
  },
  reset: {
    title: 'Reset password',
    intro: "We'll email you a link to choose a new password.",
    schema: v.object({ email: emailSchema }),
    send: requestPasswordReset,
    links: { signIn: 'Back to sign-in' },
  },
};

export default function SignInScreen({ navigation, route }) {
  const { next, hasExpired, ...nextParams } = route.params ?? {};
  const [mode, setMode] = useState('signIn');
  const { title, intro, schema, send, links } = MODES[mode];

  async function save(values) {
    await send(values);
    if (mode === 'reset') {
      showToast('If that email has an account, a link is on its way.', 'mail');
      setMode('signIn');
    } else if (navigation.isFocused()) {
      if (next) navigation.replace(next, nextParams);
      else navigation.goBack();
    }
  }

  const { form, submit } = useSchemaForm({
    schema,
    defaultValues: { email: '', password: '', acceptsTerms: false },
    save,
  });

  function switchTo(other) {
    form.reset(form.getValues());
    setMode(other);
  }

  return (
    <Frame
      exit="close"
      eyebrow="To vote, report and save"
      title={title}
      footer={<SubmitButton form={form} submit={submit} title={title} />}
    >
      <Page>
        {hasExpired ? (
          <Banner
            icon="time"
            title="Your session has ended"
            message="Sign in again. What you entered is still there."
          />
        ) : (
          <Type tone="muted">{intro}</Type>
        )}
        <EmailField form={form} />
        {mode !== 'reset' && (
          <PasswordField form={form} isNew={mode === 'signUp'} onSubmitEditing={submit} />
        )}
        {mode === 'signUp' && <TermsField form={form} />}
        <Column>
          {Object.entries(links).map(([other, label]) => (
            <Button key={other} kind="link" title={label} onPress={() => switchTo(other)} />
          ))}
        </Column>
      </Page>
    </Frame>
  );
}
