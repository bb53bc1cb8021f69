import { useController } from 'react-hook-form';

import Field from './Field.js';
import TextBox from './TextBox.js';

/** `asideFor(text)` words a counter. Other props go to the text input. */
export default function TextField({ form, name, label, hint, asideFor, ...input }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <Field label={label} aside={asideFor?.(value)} hint={hint} error={error}>
      <TextBox
        ref={ref}
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}
