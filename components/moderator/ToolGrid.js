import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';

export default function ToolGrid({ tools }) {
  const navigation = useNavigation();
  const width = useHasLargeText() ? styles.whole : styles.half;
  return (
    <Row wraps>
      {tools.map(({ screen, icon, title }) => (
        <Card
          key={screen}
          label={title}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tool, width]}
        >
          <Icon name={icon} size={24} tone="link" />
          <Type kind="bodyBold">{title}</Type>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.md },
  half: { flexBasis: '40%' },
  whole: { flexBasis: '100%' },
});
