import Frame from '../../components/frame/Frame.js';
import NeighborhoodFinder from '../../components/neighborhood/NeighborhoodFinder.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';

export default function SearchScreen() {
  return (
    <Frame eyebrow="Knox County" title="Find a neighborhood">
      <NeighborhoodFinder onChoose={useOpenNeighborhood()} />
    </Frame>
  );
}
