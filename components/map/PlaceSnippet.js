import { boundsAround } from '../../utils/map/geography.js';
import MapSnippet from './MapSnippet.js';
import PlacePin from './PlacePin.js';

export default function PlaceSnippet({ point }) {
  return (
    <MapSnippet bounds={boundsAround(point, 0.006)}>
      <PlacePin point={point} />
    </MapSnippet>
  );
}
