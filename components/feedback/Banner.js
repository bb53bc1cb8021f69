import { StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme.js';
import useAnnouncement from '../../hooks/display/useAnnouncement.js';
import useHasLargeText from '../../hooks/display/useHasLargeText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import { Column } from '../ui/layout.js';
import Type from '../ui/Type.js';

/** A notice that stays in the page. `action` holds the props of its button. */
export default function Banner({ icon, title, message, tone = 'link', action, style }) {
  useAnnouncement(title);
  const isStacked = useHasLargeText();
  const button = action && <Button kind="link" {...action} />;
  return (
    <Card isRow role="status" edge={tone} style={[styles.banner, style]}>
      <Icon name={icon} tone={tone} />
      <Column fills style={styles.words}>
        <Type kind="metaBold">{title}</Type>
        {Boolean(message) && (
          <Type kind="meta" tone="muted">
            {message}
          </Type>
        )}
        {isStacked && button}
      </Column>
      {!isStacked && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.sm, paddingVertical: 0, paddingLeft: SPACE.md, paddingRight: SPACE.xs },
  words: { paddingVertical: SPACE.sm },
});
