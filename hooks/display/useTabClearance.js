import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR } from '../../constants/theme.js';

/** How much of the screen's foot the floating tab bar covers. */
export default function useTabClearance() {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR.margin) + TAB_BAR.height + TAB_BAR.rise;
}
