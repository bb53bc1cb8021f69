import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import Drawing from '../art/Drawing.js';
import Button from '../ui/Button.js';
import IconDisc from '../ui/IconDisc.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';

/** A drawing or an icon, a title, a sentence, and the props of one button. */
export default function EmptyState({ drawing, icon, title, message, action }) {
  return (
    <Column gap="md" style={styles.state}>
      {drawing ? <Drawing name={drawing} size={152} /> : <IconDisc icon={icon} size={96} />}
      <Type role="heading" aria-level={2} kind="title" isCentered>
        {title}
      </Type>
      <Type tone="muted" isCentered>
        {message}
      </Type>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  action: { marginTop: SPACE.xs },
});
