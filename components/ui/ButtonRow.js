import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import Button from './Button.js';
import { Row } from './layout.js';

/** Small buttons that share a line, and wrap when it is full. Falsy items are left out. */
export default function ButtonRow({ buttons }) {
  const shown = buttons.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <Row wraps>
      {shown.map((button) => (
        <Button key={button.title} kind="secondary" isSmall style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.sm },
});
