import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useEvents, useSponsors } from '../../hooks/useListings.js';
import useOpenNeighborhood from '../../hooks/useOpenNeighborhood.js';
import { useCountyStore } from '../../stores/county.js';
import { indexPins } from '../../utils/map/pins.js';
import { placeMarks } from '../../utils/map/placeMarks.js';
import ListingPin from './ListingPin.js';
import NeighborhoodLabel from './NeighborhoodLabel.js';

/** Everything that stands on the home map, in a steady order so that no native view moves. */
export default function MapMarks({ view, onZoom }) {
  const openNeighborhood = useOpenNeighborhood();
  const ranked = useCountyStore((county) => county.ranked);
  const events = useEvents().data;
  const sponsors = useSponsors().data;
  const pinIndexes = useMemo(
    () => [indexPins('event', events ?? []), indexPins('sponsor', sponsors ?? [])],
    [events, sponsors],
  );
  const { labels, pins } = useMemo(
    () => placeMarks(ranked, pinIndexes, view),
    [ranked, pinIndexes, view],
  );

  return (
    <>
      {sortBy(labels, [({ row }) => row.neighborhood.id]).map(
        ({ row: { neighborhood, standing }, form }) => (
          <NeighborhoodLabel
            key={neighborhood.id}
            neighborhood={neighborhood}
            score={standing.score}
            runningLow={standing.runningLow}
            onChoose={openNeighborhood}
            {...form}
          />
        ),
      )}
      {pins.map((pin) => (
        <ListingPin key={pin.key} pin={pin} onZoom={onZoom} />
      ))}
    </>
  );
}
