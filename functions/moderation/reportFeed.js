import { pick } from 'es-toolkit';

import { PUBLIC_REPORT_FIELDS } from '../domain/report.js';
import { db, fieldsOf } from '../runtime/firestore.js';

const PAGE_SIZE = 40;

function withoutAuthor(snapshot) {
  const report = { ...fieldsOf(snapshot), id: snapshot.id };
  return pick(report, [...PUBLIC_REPORT_FIELDS, 'neighborhoodId', 'hidden']);
}

/** A page of reports, newest first. `next` is what to pass as `until` for the page after it. */
export async function readReportFeed({ until }) {
  const newestFirst = db.collection('reports').orderBy('createdAt', 'desc');
  const page = until ? newestFirst.startAt(new Date(until)) : newestFirst;
  const { docs } = await page.limit(PAGE_SIZE + 1).get();
  return {
    reports: docs.slice(0, PAGE_SIZE).map(withoutAuthor),
    next: docs[PAGE_SIZE]?.get('createdAt').toMillis() ?? null,
  };
}
