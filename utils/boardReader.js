import { ROW_SEPARATOR, unpackRow } from '../functions/domain/boardRow.js';

/** Makes a function from a board to its standings. It unpacks only the rows that are new. */
export function createBoardReader() {
  let last = {};
  return ({ rows: text, season }) => {
    // A row's time counts from the start of the night.
    const known = last.liveStartsAt === season.liveStartsAt ? last.standings : new Map();
    last = { liveStartsAt: season.liveStartsAt, standings: new Map() };
    return text.split(ROW_SEPARATOR).map((row) => {
      const standing = known.get(row) ?? unpackRow(row, season);
      last.standings.set(row, standing);
      return standing;
    });
  };
}
