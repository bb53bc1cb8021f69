import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';

import { TAG_LABELS } from '../../constants/questions.js';
import { VOTE_TAGS } from '../../functions/domain/vote.js';
import Chip from '../ui/Chip.js';
import { Row } from '../ui/layout.js';
import Field from './Field.js';

export default function TagsField({ form }) {
  const { field } = useController({ control: form.control, name: 'tags' });
  return (
    <Field
      label="Good to know (optional)"
      hint="Teal pumpkins mean allergy-friendly treats. Tags don't change the score."
    >
      <Row wraps>
        {VOTE_TAGS.map((tag) => (
          <Chip
            key={tag}
            label={TAG_LABELS[tag]}
            isOn={field.value.includes(tag)}
            onPress={() => field.onChange(xor(field.value, [tag]))}
          />
        ))}
      </Row>
    </Field>
  );
}
