import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from '../components/frame/TabBar.js';
import { useAdapters } from '../contexts/AdaptersContext.js';
import EventsScreen from './events/EventsScreen.js';
import MapScreen from './MapScreen.js';
import RankingsScreen from './RankingsScreen.js';
import SponsorsScreen from './sponsors/SponsorsScreen.js';

const Tabs = createBottomTabNavigator();

export default function HomeTabs() {
  const { map } = useAdapters();
  return (
    <Tabs.Navigator
      initialRouteName={map ? 'Map' : 'Rankings'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Rankings" component={RankingsScreen} />
      <Tabs.Screen name="Events" component={EventsScreen} />
      <Tabs.Screen name="Sponsors" component={SponsorsScreen} />
    </Tabs.Navigator>
  );
}
