import './coveredScreens.css';

import { debounce } from 'es-toolkit';

const QUIET_MS = 200;

function layOutScreens() {
  for (const screen of document.querySelectorAll(".phone [style*='display:']")) {
    // A covered screen is contained, so a screen that already is keeps its layout.
    screen.style.contain = 'strict';
    // The browser lays out what it does not show only when asked for a size.
    screen.firstElementChild?.getBoundingClientRect();
  }
}

/** A phone hides a screen that is not in front, but has it laid out and ready. */
export function coverScreensAsAPhoneDoes() {
  new MutationObserver(debounce(layOutScreens, QUIET_MS)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
