/** Turns missing data into null once the feed is live. Until then, a link may be newer than it. */
export function provenAbsent({ data, status }) {
  return { data: data ?? (status === 'live' ? null : undefined), status };
}

/** One item of a list, as a feed. */
export function itemWithId({ data, status }, id) {
  return provenAbsent({ data: data?.find((item) => item.id === id), status });
}
