import { pick } from 'es-toolkit';

import { PUBLIC_REPORT_FIELDS } from '../domain/report.js';
import { db, fieldsOf } from '../runtime/firestore.js';
import { readOpenFlags } from './flags.js';

const PAGE_SIZE = 40;

export function withoutAuthor(snapshot) {
  const report = { ...fieldsOf(snapshot), id: snapshot.id };
  return pick(report, [...PUBLIC_REPORT_FIELDS, 'neighborhoodId', 'hidden']);
}

export async function readReports(ids) {
  return ids.length > 0 ? db.getAll(...ids.map((id) => db.doc(`reports/${id}`))) : [];
}

/** Flagged reports, then a page of the newest. Pass `next` as `until` for the page after it. */
export async function readReportFeed({ until }) {
  const newestFirst = db.collection('reports').orderBy('createdAt', 'desc');
  const page = until ? newestFirst.startAt(new Date(until)) : newestFirst;
  const [{ docs }, flags] = await Promise.all([
    page.limit(PAGE_SIZE + 1).get(),
    until ? {} : readOpenFlags(),
  ]);
  const flagged = await readReports(Object.keys(flags));

  return {
    reports: [...flagged, ...docs.slice(0, PAGE_SIZE).filter(({ id }) => !flags[id])]
      // Marked as one suspended person's, these would show a moderator that person's route.
      .filter((snapshot) => snapshot.exists && !snapshot.get('suspended'))
      .map((snapshot) => ({ ...withoutAuthor(snapshot), flags: flags[snapshot.id] ?? null })),
    next: docs[PAGE_SIZE]?.get('createdAt').toMillis() ?? null,
  };
}
