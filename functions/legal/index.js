import { escape } from 'es-toolkit';
import { onRequest } from 'firebase-functions/https';
import { defineString } from 'firebase-functions/params';

import { policiesFor } from '../domain/policies.js';

const contactEmail = defineString('CONTACT_EMAIL', {
  description: 'Where people can write about privacy, abuse and deletion',
});

function pageOf({ title, sections }, policies) {
  const links = Object.entries(policies).map(
    ([slug, page]) => `<a href="${slug}">${page.title}</a>`,
  );
  const body = sections.map(
    ([heading, text]) => `<h2>${escape(heading)}</h2><p>${escape(text)}</p>`,
  );
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Porchglow: ${title}</title>
<body style="max-width: 40em; margin: auto; padding: 1em; font: 17px/1.5 system-ui">
<main><h1>Porchglow: ${title}</h1>${body.join('')}</main>
<nav>${links.join(' · ')}</nav>`;
}

/** Serves /privacy, /terms and /delete-data, for the store listings. */
export const legal = onRequest(({ path }, response) => {
  const policies = policiesFor(contactEmail.value());
  const slug = path.slice(1);
  if (Object.hasOwn(policies, slug)) response.send(pageOf(policies[slug], policies));
  else
    response
      .status(404)
      .type('text')
      .send(`Try /${Object.keys(policies).join(', /')}.`);
});
