import { randomUUID } from 'node:crypto';

import { clamp, range } from 'es-toolkit';

import { CROWD_LEVELS, REPORT_RATINGS } from '../../functions/domain/report.js';
import { HOUR, MINUTE } from '../../functions/domain/time.js';
import { VOTE_RATINGS, VOTE_TAGS } from '../../functions/domain/vote.js';

// Handed out in turn, so that any list of neighborhoods shows every band and badge.
const CHARACTERS = [
  { rating: 4.8, votes: 14, reports: 18, crowd: 1 },
  { rating: 4.4, votes: 10, reports: 12, crowd: 2, runsLow: true },
  { rating: 4.1, votes: 6, reports: 6, crowd: 0.6 },
  { rating: 3.4, votes: 5, reports: 5, crowd: 1.8 },
  { rating: 3.9, votes: 4, reports: 4, crowd: 1 },
  { rating: 3.1, votes: 3, reports: 3, crowd: 2 },
  { rating: 1.9, votes: 3, reports: 2, crowd: 2 },
  { rating: 3.3, votes: 2, reports: 0 },
  { rating: 2.2, votes: 2, reports: 3, crowd: 1.7 },
  { votes: 0, reports: 0 },
  { rating: 3.5, votes: 4, reports: 5, crowd: 0.4 },
];

const NOTES = {
  happy: [
    'Nearly every porch is lit. Easy with a stroller.',
    'Full-size bars on more than one block!',
    'Fog machines, music, the works 🎃',
    'Neighbors are out in their driveways with fire pits.',
    'Cars are going slow and there are lots of little ones.',
  ],
  middling: [
    'About every other porch light is on.',
    'Long walk between stops. Bring a wagon.',
    'Dark in places, so bring a flashlight.',
  ],
  low: ['Bowls are getting empty.', 'A few porch lights just went off.'],
};

const SAMPLE_USER_SUFFIX = '-sample';

export const isSample = ({ userId }) => userId.endsWith(SAMPLE_USER_SUFFIX);

export function withCharacters(neighborhoodIds) {
  return neighborhoodIds.map((id, index) => {
    const character = CHARACTERS[index % CHARACTERS.length];
    const round = Math.floor(index / CHARACTERS.length);
    return { ...character, id, rating: character.rating - Math.min(round, 3) * 0.2 };
  });
}

function sampleAnswers(place, season, ratings, random) {
  const rate = () => clamp(Math.round(place.rating + (random() - 0.5) * 1.6), 1, 5);
  return {
    userId: randomUUID().slice(0, 8) + SAMPLE_USER_SUFFIX,
    neighborhoodId: place.id,
    season: season.year,
    ...Object.fromEntries(ratings.map((name) => [name, rate()])),
  };
}

export function sampleVotes(place, season, random) {
  return range(place.votes).map(() => ({
    ...sampleAnswers(place, season, VOTE_RATINGS, random),
    tags: VOTE_TAGS.filter((_tag, index) => random() < ((place.votes + index) % 3) * 0.3),
    updatedAt: new Date(season.votingOpensAt),
  }));
}

export function sampleReport(place, season, { at, isLate }, random) {
  const isLow = place.runsLow && isLate;
  const mood = place.rating > 3.6 ? 'happy' : 'middling';
  const notes = NOTES[isLow ? 'low' : mood];
  const supply = random() < 0.75 ? 'plenty' : 'some';
  return {
    ...sampleAnswers(place, season, REPORT_RATINGS, random),
    crowd: CROWD_LEVELS[clamp(Math.round(place.crowd + (random() - 0.5) * 1.4), 0, 2)],
    supply: isLow ? 'low' : supply,
    note: notes[Math.floor(random() * notes.length * 1.8)] ?? '',
    createdAt: new Date(at),
    hidden: false,
  };
}

/** Reports over the hours before `until`, thickening toward it. */
export function sampleReports(place, season, until, random) {
  return range(place.reports).map((index) => {
    const age = ((index + random() * 0.6) / place.reports) ** 1.3 * 2.8 * HOUR;
    return sampleReport(place, season, { at: until - age, isLate: age < 30 * MINUTE }, random);
  });
}
