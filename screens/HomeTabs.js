import TabBar from '../components/frame/TabBar.js';
import TabScene from '../components/frame/TabScene.js';
import EventsScreen from './events/EventsScreen.js';
import MapScreen from './MapScreen.js';
import RankingsScreen from './RankingsScreen.js';
import SponsorsScreen from './sponsors/SponsorsScreen.js';

const TABS = [
  { name: 'Map', icon: 'map', Screen: MapScreen },
  { name: 'Rankings', icon: 'podium', Screen: RankingsScreen },
  { name: 'Events', icon: 'calendar', Screen: EventsScreen },
  { name: 'Sponsors', icon: 'storefront', Screen: SponsorsScreen },
];

export default function HomeTabs() {
  return (
    <>
      {TABS.map(({ name, Screen }) => (
        <TabScene key={name} name={name}>
          <Screen />
        </TabScene>
      ))}
      <TabBar tabs={TABS} />
    </>
  );
}
