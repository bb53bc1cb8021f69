import { createContext } from 'react';

import { PALETTES } from '../constants/theme.js';

export const PaletteContext = createContext(PALETTES.dark);
