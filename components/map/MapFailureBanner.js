import { retryMap, useMapViewStore } from '../../stores/mapView.js';
import { showTab } from '../../stores/tabs.js';
import Banner from '../feedback/Banner.js';

export default function MapFailureBanner({ style }) {
  const hasFailed = useMapViewStore((mapView) => mapView.hasFailed);
  if (!hasFailed) return null;

  function retry() {
    retryMap();
    showTab('Map');
  }

  return (
    <Banner
      icon="map"
      title="The map didn't load"
      action={{ title: 'Retry', label: 'Retry the map', onPress: retry }}
      style={style}
    />
  );
}
