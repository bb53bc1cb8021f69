export function counted(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function dotted(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts of a label for a screen reader. */
export function spoken(...parts) {
  return parts.filter(Boolean).join(', ');
}
