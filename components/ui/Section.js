import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import { Column } from './layout.js';
import Type from './Type.js';

export default function Section({ title, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Type role="heading" aria-level={2} kind="heading">
        {title}
      </Type>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.xs },
});
