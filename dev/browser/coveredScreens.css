/* Navigators cover a screen with display: none, which would throw its layout away. */
[style*='display: none'][aria-hidden] {
  display: flex !important;
  content-visibility: hidden;
  z-index: -1;
}
