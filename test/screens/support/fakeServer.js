import { packAtlasEntry } from '../../../functions/domain/atlasEntry.js';
import { packRow } from '../../../functions/domain/boardRow.js';
import { summarize, totalVotes } from '../../../functions/domain/summary.js';

// Stands in for the network under the screens. What crosses the real one is tested in a browser.

export const server = {
  contents: {},
  listeners: new Set(),
  atlas: null,
  user: null,
  call: jest.fn(),
  fetchBundle: jest.fn(),

  reset() {
    Object.assign(server, { contents: {}, atlas: null, user: null });
    server.call.mockReset().mockResolvedValue({});
    server.fetchBundle.mockReset().mockImplementation(async (name) => server[name]);
  },

  /** Sets a document by its path, or a collection by its name. An `Error` fails its listeners. */
  set(path, value) {
    server.contents[path] = value;
    server.listeners.forEach((listener) => listener.path === path && listener.notify());
  },

  publish(season, rows) {
    const entries = rows.map(({ neighborhood }) => packAtlasEntry(neighborhood));
    server.atlas = { version: String(rows.length), entries };
    server.set('boards/current', {
      season,
      atlasVersion: server.atlas.version,
      rows: rows.map(({ standing }) => packRow(standing, season)).join(';'),
      readAt: Date.now(),
    });
  },

  /** Sets a neighborhood's score document, as of now unless `updatedAt` says otherwise. */
  score(id, { votes = [], reports = [], latest = [], updatedAt = Date.now() }) {
    server.set(`scores/${server.contents['boards/current'].season.year}_${id}`, {
      summary: JSON.stringify(summarize(totalVotes(votes), reports)),
      latestReports: JSON.stringify(latest),
      quarters: '[]',
      updatedAt,
    });
  },

  listen(path, shape, { onData, onError }) {
    function notify() {
      const value = server.contents[path];
      if (value instanceof Error) onError(value);
      else onData(shape(value));
    }
    const listener = { path, notify };
    server.listeners.add(listener);
    Promise.resolve().then(notify);
    return () => server.listeners.delete(listener);
  },
};
