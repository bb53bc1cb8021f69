import { StyleSheet, Switch } from 'react-native';

import usePalette from '../../hooks/display/usePalette.js';
import useAction from '../../hooks/useAction.js';
import MenuRow from './MenuRow.js';

/** A setting that takes effect at once. `onChange` may be slow, and may fail. */
export default function SwitchRow({ isOn, onChange, ...row }) {
  const palette = usePalette();
  const [change, isChanging] = useAction(onChange);
  return (
    <MenuRow {...row}>
      <Switch
        accessibilityLabel={row.title}
        value={isOn}
        disabled={isChanging}
        hitSlop={12}
        trackColor={{ true: palette.accent, false: palette.muted }}
        thumbColor={palette.onHeader}
        activeThumbColor={palette.onHeader}
        onValueChange={change}
        style={styles.control}
      />
    </MenuRow>
  );
}

const styles = StyleSheet.create({
  control: { height: 28 },
});
