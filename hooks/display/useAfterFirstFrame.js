import { startTransition, useEffect, useState } from 'react';

/**
 * False until the screen has been drawn once, so that a tap is answered before the rest is built.
 */
export default function useAfterFirstFrame() {
  const [isAfter, setIsAfter] = useState(false);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setIsAfter(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isAfter;
}
