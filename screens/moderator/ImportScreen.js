import { useState } from 'react';

import AbsentFrame from '../../components/frame/AbsentFrame.js';
import ImportPreview from '../../components/moderator/ImportPreview.js';
import ImportSource from '../../components/moderator/ImportSource.js';
import useEveryNeighborhood from '../../hooks/data/useEveryNeighborhood.js';

export default function ImportScreen() {
  const [reading, setReading] = useState(null);
  const stored = useEveryNeighborhood();
  if (!reading) return <ImportSource onRead={setReading} />;
  if (!stored.data) return <AbsentFrame thing="import" feed={stored} />;
  return <ImportPreview reading={reading} stored={stored.data} />;
}
