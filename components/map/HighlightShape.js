import { memo } from 'react';

import { translucent } from '../../constants/theme.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import usePalette from '../../hooks/display/usePalette.js';

/** An outline that is being worked on. */
function HighlightShape({ outline, tone = 'accent' }) {
  const { map } = useAdapters();
  const color = usePalette()[tone];
  return <map.Shape outline={outline} fill={translucent(color, 0.35)} stroke={color} />;
}

export default memo(HighlightShape);
