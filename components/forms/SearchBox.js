import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import TextBox, { VERBATIM } from './TextBox.js';

export default function SearchBox(props) {
  return (
    <TextBox
      role="searchbox"
      label="Neighborhood name"
      placeholder="Search by name"
      enterKeyHint="search"
      maxLength={80}
      style={styles.box}
      {...VERBATIM}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: SPACE.gutter, marginTop: SPACE.lg, marginBottom: SPACE.xs },
});
