import { UNDER_HEADER_CORNERS } from '../../constants/theme.js';
import { widened } from '../../utils/map/geography.js';
import Frame from '../frame/Frame.js';
import AreaMap from './AreaMap.js';
import NeighborhoodNames from './NeighborhoodNames.js';
import NeighborhoodShapes from './NeighborhoodShapes.js';

/** A whole screen of map to mark something on, with the neighborhoods as landmarks. */
export default function MapEditorFrame({ initialBounds, onPress, children, ...frame }) {
  return (
    <Frame hasBanners={false} {...frame}>
      <AreaMap initialBounds={initialBounds} onPress={onPress} style={UNDER_HEADER_CORNERS}>
        {(view) => (
          <>
            <NeighborhoodShapes isTinted={false} within={widened(view.bounds)} />
            <NeighborhoodNames view={view} onPress={onPress} />
            {children}
          </>
        )}
      </AreaMap>
    </Frame>
  );
}
