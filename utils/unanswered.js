/** A form's starting values for questions that must not be answered beforehand. */
export function unanswered(names) {
  return Object.fromEntries(names.map((name) => [name, null]));
}
