import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_SIZE } from '../../constants/theme.js';
import usePaints from '../../hooks/display/usePaints.js';
import Icon from './Icon.js';
import Spinner from './Spinner.js';
import Touchable from './Touchable.js';

const KINDS = {
  header: { fill: 'headerButton', edge: 'headerButtonLine', tone: 'onHeader' },
  card: { fill: 'card', edge: 'line', tone: 'text' },
  bare: { tone: 'muted' },
};

export default function RoundButton({ icon, kind = 'header', isBusy, style, ...props }) {
  const { fills, edges } = usePaints();
  const { fill, edge, tone } = KINDS[kind];
  return (
    <Touchable style={[styles.button, fills[fill], edges[edge], style]} {...props}>
      {isBusy ? <Spinner tone={tone} /> : <Icon name={icon} size={22} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
