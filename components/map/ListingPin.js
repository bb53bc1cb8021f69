import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_SIZE } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { openDialog } from '../../stores/feedback.js';
import { boundsAround, joinBounds, widened } from '../../utils/map/geography.js';
import Pill from '../ui/Pill.js';

const VENUE_DEGREES = 0.0005;

const KINDS = {
  event: { screen: 'Event', icon: 'calendar', look: 'inverse', word: 'Event' },
  sponsor: { screen: 'Sponsor', icon: 'storefront', look: 'sponsor', word: 'Sponsored' },
};

const nameOf = (item) => item.title ?? item.name;

export default function ListingPin({ pin: { kind, count, point, listItems }, onZoom }) {
  const { map } = useAdapters();
  const navigation = useNavigation();
  const { screen, icon, look, word } = KINDS[kind];
  const label = count > 1 ? `${count} ${kind}s` : `${word}: ${nameOf(listItems()[0])}`;

  async function open() {
    const items = listItems();
    const bounds = joinBounds(items.map(({ location }) => boundsAround(location, VENUE_DEGREES)));
    const isOneVenue =
      Math.max(bounds.east - bounds.west, bounds.north - bounds.south) < 4 * VENUE_DEGREES;
    if (!isOneVenue) {
      onZoom(widened(bounds));
      return;
    }
    const actions = items.map((item) => ({ label: nameOf(item), value: item }));
    const question = {
      icon,
      title: `${label} here`,
      message: 'Which one?',
      actions,
      dismissLabel: 'Close',
    };
    const chosen = count > 1 ? await openDialog(question) : items[0];
    if (chosen) navigation.navigate(screen, { id: chosen.id });
  }

  const text = kind === 'sponsor' ? word : count;
  const face = useMemo(
    () => (
      <View collapsable={false} style={styles.target}>
        <Pill isFixed kind={look} icon={icon} text={text} />
      </View>
    ),
    [look, icon, text],
  );

  return (
    <map.Pin point={point} label={label} layer={1} onPress={open}>
      {face}
    </map.Pin>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
