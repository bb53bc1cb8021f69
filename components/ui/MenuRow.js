import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import { spoken } from '../../utils/text/phrases.js';
import Card from './Card.js';
import Icon from './Icon.js';
import IconDisc from './IconDisc.js';
import { Column } from './layout.js';
import Type from './Type.js';

/** A row that leads somewhere, or with no `onPress`, holds a control as its child. */
export default function MenuRow({ icon, title, detail, tone, onPress, children }) {
  const hasLargeText = useHasLargeText();
  const action = onPress && { onPress, label: spoken(title, detail) };
  return (
    <Card isRow style={styles.row} {...action}>
      {icon && !hasLargeText && <IconDisc icon={icon} size={40} tone={tone} />}
      <Column fills>
        <Type kind="bodyBold" tone={tone}>
          {title}
        </Type>
        {Boolean(detail) && (
          <Type kind="meta" tone="muted">
            {detail}
          </Type>
        )}
      </Column>
      {children}
      {onPress && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.md },
});
