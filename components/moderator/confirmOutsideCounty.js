import { confirm } from '../../stores/feedback.js';

const NAMES_SHOWN = 3;

export function confirmOutsideCounty(names) {
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return confirm({
    icon: 'compass',
    title: 'Outside Knox County',
    message: `${names.slice(0, NAMES_SHOWN).join(', ')}${more} would grow the area that Porchglow covers.`,
    action: 'Add anyway',
    kind: 'primary',
  });
}
