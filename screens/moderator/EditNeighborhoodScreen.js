import AbsentFrame from '../../components/frame/AbsentFrame.js';
import NeighborhoodEditor from '../../components/moderator/NeighborhoodEditor.js';
import useFeed from '../../hooks/data/useFeed.js';
import { neighborhoodFeed } from '../../stores/feeds/moderatorFeeds.js';

export default function EditNeighborhoodScreen({ route }) {
  const id = route.params?.id;
  const stored = useFeed(id && neighborhoodFeed(id));
  if (id && !stored.data) return <AbsentFrame thing="neighborhood" feed={stored} />;
  return <NeighborhoodEditor stored={stored.data} />;
}
