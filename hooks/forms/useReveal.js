import { useCallback, useRef } from 'react';

const ROOM_ABOVE = 130;

/** `[scrollRef, reveal]`. Of several views that ask to be revealed together, the first wins. */
export default function useReveal() {
  const scrollRef = useRef(null);
  const isTaken = useRef(false);

  const reveal = useCallback((view) => {
    if (isTaken.current) return;
    isTaken.current = true;
    queueMicrotask(() => (isTaken.current = false));
    const scrollView = scrollRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
      scrollView.scrollTo({ y: Math.max(y - ROOM_ABOVE, 0), animated: false }),
    );
  }, []);

  return [scrollRef, reveal];
}
