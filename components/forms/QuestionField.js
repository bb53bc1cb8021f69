import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { QUESTIONS } from '../../constants/questions.js';
import { RADIUS, SPACE } from '../../constants/theme.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import usePaints from '../../hooks/display/usePaints.js';
import { spoken } from '../../utils/text/phrases.js';
import Touchable from '../ui/Touchable.js';
import Type from '../ui/Type.js';
import Field from './Field.js';

function Choice({ label, word, isChosen, onPress }) {
  const { fills, edges } = usePaints();
  const colors = isChosen ? [fills.accent, edges.link] : [fills.card, edges.line];
  return (
    <Touchable
      role="radio"
      label={spoken(label, word)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, useHasLargeText() && styles.wide, colors]}
    >
      <Type kind="bodyBold" tone={isChosen ? 'onAccent' : 'text'} isCentered>
        {label}
      </Type>
    </Touchable>
  );
}

/** One of the `QUESTIONS`, as a radio group. */
export default function QuestionField({ form, name }) {
  const { label, choices } = QUESTIONS[name];
  const { field, fieldState } = useController({ control: form.control, name });
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <Field label={label} aside={chosen?.word} error={fieldState.error}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Choice
            key={choice.value}
            {...choice}
            isChosen={choice === chosen}
            onPress={() => field.onChange(choice.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  choice: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 48,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  wide: { flexBasis: 'auto', paddingHorizontal: SPACE.sm },
});
