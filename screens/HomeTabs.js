import { createNavigatorFactory } from '@react-navigation/native';

import TabNavigator from '../components/frame/TabNavigator.js';
import { useAdapters } from '../contexts/AdaptersContext.js';
import EventsScreen from './events/EventsScreen.js';
import MapScreen from './MapScreen.js';
import RankingsScreen from './RankingsScreen.js';
import SponsorsScreen from './sponsors/SponsorsScreen.js';

const Tabs = createNavigatorFactory(TabNavigator)();

export default function HomeTabs() {
  const { map } = useAdapters();
  return (
    <Tabs.Navigator initialRouteName={map ? 'Map' : 'Rankings'} backBehavior="initialRoute">
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Rankings" component={RankingsScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Sponsors" component={SponsorsScreen} />
    </Tabs.Navigator>
  );
}
