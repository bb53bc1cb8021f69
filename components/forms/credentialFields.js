import { SHORTEST_PASSWORD } from '../../functions/domain/credentials.js';
import { VERBATIM } from './TextBox.js';
import TextField from './TextField.js';

export function EmailField(props) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }) {
  return (
    <TextField
      name="password"
      label="Password"
      hint={isNew && `At least ${SHORTEST_PASSWORD} characters`}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      secureTextEntry
      {...VERBATIM}
      {...props}
    />
  );
}
