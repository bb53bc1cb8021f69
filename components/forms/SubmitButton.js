import { useFormState } from 'react-hook-form';

import Button from '../ui/Button.js';
import FieldError from './FieldError.js';

/** A form's main button, under the reason for its last failure, or else under its children. */
export default function SubmitButton({ form, submit, children, ...button }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { root, ...fieldErrors } = errors;
  // The field itself may be scrolled out of sight.
  const pointer = Object.keys(fieldErrors).length > 0 && 'Something above needs another look.';
  const message = pointer || root?.message;
  return (
    <>
      {message ? <FieldError message={message} isCentered /> : children}
      <Button isBusy={isSubmitting} onPress={submit} {...button} />
    </>
  );
}
