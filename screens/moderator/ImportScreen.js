import { useState } from 'react';

import AbsentFrame from '../../components/frame/AbsentFrame.js';
import ImportPreview from '../../components/moderator/ImportPreview.js';
import ImportSource from '../../components/moderator/ImportSource.js';
import useFeed from '../../hooks/data/useFeed.js';
import { everyNeighborhoodFeed } from '../../stores/feeds/moderatorFeeds.js';

export default function ImportScreen() {
  const [reading, setReading] = useState(null);
  const stored = useFeed(everyNeighborhoodFeed);
  if (!reading) return <ImportSource onRead={setReading} />;
  if (!stored.data) return <AbsentFrame thing="import" feed={stored} />;
  return <ImportPreview reading={reading} stored={stored.data} />;
}
