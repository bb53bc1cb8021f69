import { use } from 'react';

import { PaletteContext } from '../../contexts/PaletteContext.js';

export default function usePalette() {
  return use(PaletteContext);
}
