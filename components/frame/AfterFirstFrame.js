import useAfterFirstFrame from '../../hooks/display/useAfterFirstFrame.js';

/** Builds its children once all that is around them is on screen. */
export default function AfterFirstFrame({ children }) {
  return useAfterFirstFrame() && children;
}
