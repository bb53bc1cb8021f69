/* eslint-disable import/export -- alertSavers takes the place of the shipped one */
import { createAlertTrigger } from '../../functions/alerts/alertTrigger.js';

export * from '../../functions/index.js';

const printingSender = {
  send: async (token, { title }) => console.log(`Push to ${token}: ${title}`),
};

export const alertSavers = createAlertTrigger(printingSender);
