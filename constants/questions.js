import { RATINGS } from '../functions/domain/ratings.js';
import { CROWD_LEVELS, SUPPLY_LEVELS } from '../functions/domain/report.js';

const rated = (...words) =>
  RATINGS.map((value, index) => ({ value, label: String(value), word: words[index] }));

export const CROWD_WORDS = { light: 'Light', moderate: 'Moderate', packed: 'Packed' };
const SUPPLY_WORDS = { plenty: 'Plenty', some: 'Some', low: 'Running low' };

/** How each field of a vote or report is asked and named. */
export const QUESTIONS = {
  candyQuality: {
    label: 'Candy quality',
    choices: rated('Poor', 'So-so', 'Good', 'Great', 'Amazing'),
  },
  participation: {
    label: 'Participation',
    choices: rated('Hardly any', 'A few houses', 'About half', 'Most houses', 'Nearly all'),
  },
  decorations: {
    label: 'Decorations',
    choices: rated('Bare', 'A little', 'Festive', 'Lots', 'All out'),
  },
  familyFriendly: {
    label: 'Family-friendly',
    choices: rated('Not for kids', 'Older kids', 'Fine', 'Good for kids', 'Great for all ages'),
  },
  crowd: {
    label: 'Crowd',
    choices: CROWD_LEVELS.map((value) => ({ value, label: CROWD_WORDS[value] })),
  },
  supply: {
    label: 'Candy supply',
    choices: SUPPLY_LEVELS.map((value) => ({ value, label: SUPPLY_WORDS[value] })),
  },
};

export const TAG_LABELS = {
  tealPumpkins: 'Teal pumpkins',
  sidewalks: 'Sidewalks',
  wellLit: 'Well lit',
  notTooScary: 'Not too scary',
  easyParking: 'Easy parking',
};
