import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/frame/TabBar.js';
import { useAdapters } from '../contexts/AdaptersContext.js';
import useAfterFirstFrame from '../hooks/display/useAfterFirstFrame.js';
import EventsScreen from './events/EventsScreen.js';
import MapScreen from './MapScreen.js';
import RankingsScreen from './RankingsScreen.js';
import SponsorsScreen from './sponsors/SponsorsScreen.js';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const { map } = useAdapters();
  // The other tabs are built once the first is on screen, and are ready for their first tap.
  const lazy = !useAfterFirstFrame();
  return (
    <Tabs.Navigator
      initialRouteName={map ? 'Map' : 'Rankings'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false, lazy }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Rankings" component={RankingsScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Sponsors" component={SponsorsScreen} />
    </Tabs.Navigator>
  );
}
