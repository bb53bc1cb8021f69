/* The stack covers a screen with display: none, which would throw its layout away. */
[style*='display: none'][aria-hidden] {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}

/* A hidden tab keeps its drawing. It sinks, since ignoring taps would restyle all that it holds. */
.phone [role='tabpanel'] {
  contain: strict;
  will-change: opacity;
  pointer-events: auto !important;
}

.phone [role='tabpanel'][aria-hidden] {
  z-index: -1;
}
