import { useController } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import usePalette from '../../hooks/display/usePalette.js';
import { clockText, dayText } from '../../utils/text/timeText.js';
import Button from '../ui/Button.js';
import { Row } from '../ui/layout.js';
import Field from './Field.js';

const TEXT_BY_MODE = { date: dayText, time: clockText };

/** `carries` names a later field that moves along with this one, as an end does with its start. */
export default function DateTimeField({ form, name, label, carries }) {
  const { DateTimeInput } = useAdapters();
  const palette = usePalette();
  const { field, fieldState, formState } = useController({ control: form.control, name });

  function handleChange(value) {
    if (carries) form.setValue(carries, form.getValues(carries) + value - field.value);
    field.onChange(value);
    // One time can be wrong because of another.
    if (formState.isSubmitted) form.trigger();
  }

  return (
    <Field label={label} aside="Knoxville time" error={fieldState.error}>
      <Row wraps>
        {Object.entries(TEXT_BY_MODE).map(([mode, textOf]) => (
          <DateTimeInput
            key={mode}
            mode={mode}
            label={`${label} ${mode}`}
            value={field.value}
            palette={palette}
            onChange={handleChange}
            renderButton={(open) => (
              <Button
                kind="secondary"
                isSmall
                title={textOf(field.value)}
                label={`${label} ${mode}, ${textOf(field.value)}`}
                onPress={open}
              />
            )}
          />
        ))}
      </Row>
    </Field>
  );
}
