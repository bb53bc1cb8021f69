import { useController } from 'react-hook-form';

import CheckRow from '../ui/CheckRow.js';
import { Column } from '../ui/layout.js';
import FieldError from './FieldError.js';

export default function CheckField({ form, name, title }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Column>
      <CheckRow title={title} isOn={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
