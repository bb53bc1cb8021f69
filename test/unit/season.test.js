import {
  defaultSeason,
  nextTurnAfter,
  phaseAt,
  pickSeason,
} from '../../functions/domain/season.js';
import { phaseText } from '../../utils/text/phaseText.js';
import { agoText, clockText, momentText } from '../../utils/text/timeText.js';

const season = defaultSeason(2026);
const at = Date.parse;

test('the default season runs from October 1 to midnight on Halloween, Knoxville time', () => {
  expect(season).toEqual({
    year: 2026,
    votingOpensAt: at('2026-10-01T00:00-04:00'),
    liveStartsAt: at('2026-10-31T15:00-04:00'),
    liveEndsAt: at('2026-11-01T00:00-04:00'),
  });
});

test.each([
  ['votingOpensAt', 'before', 'voting'],
  ['liveStartsAt', 'voting', 'live'],
  ['liveEndsAt', 'live', 'over'],
])('%s turns %s into %s', (time, from, to) => {
  expect([phaseAt(season, season[time] - 1), phaseAt(season, season[time])]).toEqual([from, to]);
  expect(nextTurnAfter([season], season[time] - 1)).toBe(season[time]);
});

test("the year turns at Knoxville's midnight, unless a season is still running", () => {
  const newYear = at('2027-01-01T00:00-05:00');
  expect(nextTurnAfter([season], season.liveEndsAt)).toBe(newYear);
  expect(pickSeason([season], newYear - 1)).toBe(season);
  expect(pickSeason([season], newYear)).toEqual(defaultSeason(2027));
  expect(pickSeason([{ ...season, liveEndsAt: newYear + 1 }], newYear).year).toBe(2026);
});

test.each([
  ['before', 'Voting opens Oct 1, 2026'],
  ['voting', 'Voting is open until Oct 31'],
  ['live', 'Live until midnight'],
  ['over', 'Voting opens Oct 1, 2027'],
])('the phase %s explains itself', (phase, status) => {
  expect(phaseText(season, phase).status).toBe(status);
});

test('times read as a neighbor in Knoxville would say them', () => {
  const now = at('2026-10-31T19:05-04:00');
  expect(clockText(now)).toBe('7:05 pm');
  expect(clockText(at('2026-10-31T12:00-04:00'))).toBe('noon');
  expect(clockText(at('2026-11-01T00:30-04:00'))).toBe('12:30 am');
  expect(momentText(at('2026-10-30T09:00-04:00'), now)).toBe('Oct 30 at 9 am');
  expect([-5_000, 59_000, 120_000, 7_300_000].map((age) => agoText(now - age, now))).toEqual([
    'just now',
    'just now',
    '2 min ago',
    '2 hr ago',
  ]);
});
