import { packRow } from '../../functions/domain/boardRow.js';
import { NO_STANDING } from '../../functions/domain/standing.js';
import { DAY, MINUTE } from '../../functions/domain/time.js';
import { createBoardReader } from '../../utils/boardReader.js';

function boardOf(scores, liveStartsAt = 0) {
  const season = { liveStartsAt };
  const rowOf = (score) =>
    packRow({ ...NO_STANDING, score, lastReportAt: liveStartsAt + MINUTE }, season);
  return { season, rows: scores.map(rowOf).join(';') };
}

test('only the rows that changed are new', () => {
  const read = createBoardReader();
  const before = read(boardOf([50, 60]));
  const after = read(boardOf([50, 70]));
  expect(after[0]).toBe(before[0]);
  expect(after.map(({ score }) => score)).toEqual([50, 70]);
});

test('the same row means a later time once the night has moved to a rain date', () => {
  const read = createBoardReader();
  read(boardOf([50]));
  expect(read(boardOf([50], DAY))[0].lastReportAt).toBe(DAY + MINUTE);
});
