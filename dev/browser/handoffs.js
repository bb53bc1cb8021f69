import { openDialog } from '../../stores/feedback.js';
import { calendarFileOf } from '../../utils/calendarEntry.js';
import { shareFile } from './files.js';

/** Shows what a phone would hand to another app, and leaves this machine for nothing. */
const describe = (title) => async (message) => {
  openDialog({ icon: 'phone-portrait', title, message });
};

export const openMaps = describe('A phone opens its maps app');
export const dial = describe('A phone calls');
export const writeEmail = describe('A phone starts an email to');
export const openWebsite = describe('A phone opens its browser');
export const openSettings = describe('A phone opens its settings');
export const shareText = describe('A phone shares');
export const addToCalendar = (entry) => shareFile(calendarFileOf(entry));
