import { StyleSheet } from 'react-native';

import Icon from './Icon.js';
import { Row } from './layout.js';
import Type from './Type.js';

/** A line of small print, with an icon if one is given. */
export default function Caption({ icon, tone = 'muted', isCentered, children, ...props }) {
  return (
    <Row gap="xs" style={isCentered && styles.centered} {...props}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Type kind="meta" tone={tone} isCentered={isCentered} style={styles.text}>
        {children}
      </Type>
    </Row>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
