import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { useEvents, useSponsors } from '../../hooks/data/useListings.js';
import useUnhurried from '../../hooks/data/useUnhurried.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { useCountyStore } from '../../stores/county.js';
import { indexPins } from '../../utils/map/pins.js';
import { placeMarks } from '../../utils/map/placeMarks.js';
import ListingPin from './ListingPin.js';
import NeighborhoodLabel from './NeighborhoodLabel.js';

/** The legend at the top left, and the round buttons at the bottom right. */
const controlsOver = ({ width, height }) => [
  { x: 180, y: 35, width: 360, height: 70 },
  { x: width - 38, y: height - 50, width: 44, height: 100 },
];

/** Everything that stands on the home map, in a steady order so that no native view moves. */
export default function MapMarks({ view, onZoom }) {
  const openNeighborhood = useOpenNeighborhood();
  const ranked = useUnhurried(useCountyStore, (county) => county.ranked);
  const events = useEvents().data;
  const sponsors = useSponsors().data;
  const pinIndexes = useMemo(
    () => [indexPins('event', events ?? []), indexPins('sponsor', sponsors ?? [])],
    [events, sponsors],
  );
  const { labels, pins } = useMemo(
    () => placeMarks(ranked, pinIndexes, view, controlsOver(view)),
    [ranked, pinIndexes, view],
  );

  return (
    <>
      {sortBy(labels, [({ row }) => row.neighborhood.id]).map(
        ({ row: { neighborhood, standing }, form, point }) => (
          <NeighborhoodLabel
            key={neighborhood.id}
            neighborhood={neighborhood}
            score={standing.score}
            runningLow={standing.runningLow}
            onChoose={openNeighborhood}
            {...form}
            {...point}
          />
        ),
      )}
      {pins.map((pin) => (
        <ListingPin key={pin.key} pin={pin} onZoom={onZoom} />
      ))}
    </>
  );
}
