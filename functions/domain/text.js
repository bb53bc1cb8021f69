export function tidyText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/\n\s*\n/g, '\n\n')
    .normalize()
    .trim();
}

/** Counts code points, which Hermes and Node agree on. A pumpkin is one. */
export function textLength(text) {
  return [...tidyText(text)].length;
}
