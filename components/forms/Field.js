import { StyleSheet, View } from 'react-native';

import Caption from '../ui/Caption.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';
import FieldError from './FieldError.js';

/** A control with its label above, an `aside` across from it, and its hint or error below. */
export default function Field({ label, aside, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Row isSpread wraps>
        <Type kind="bodyBold">{label}</Type>
        <Type kind="meta" tone="muted">
          {aside}
        </Type>
      </Row>
      {children}
      {hint && !error && <Caption>{hint}</Caption>}
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 5 },
});
