import { useNavigation } from '@react-navigation/native';

import { retryMap, useMapViewStore } from '../../stores/mapView.js';
import Banner from '../feedback/Banner.js';

export default function MapFailureBanner({ style }) {
  const navigation = useNavigation();
  const hasFailed = useMapViewStore((mapView) => mapView.hasFailed);
  if (!hasFailed) return null;

  function retry() {
    retryMap();
    navigation.navigate('Map');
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
