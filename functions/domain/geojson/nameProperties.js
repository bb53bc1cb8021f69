import { orderBy, sumBy } from 'es-toolkit';

import { LONGEST_NAME, textOf } from './names.js';

const PLAIN_NAME_KEY = /^name$/i;
const NAME_KEY = /name|title|label|neigh|hood|nbh|subdiv|communit|district/i;
const OTHER_SUBJECT_KEY = /state|county|city|country|owner|user|editor|contact|file|layer|desc/i;
const ID_KEY = /id$/i;

const WORD = /\p{L}/u;
const CODE = /^\S*\d\S*$|^#/;
// Links, markup, measurements and dates.
const RECORD_KEEPING = /^https?:|^<|^-?\d+\.\d{3}|^\d{4}[-/]\d\d[-/]\d\d/;

/** The properties that could name these features, likeliest first, and the one to start with. */
export function guessNameProperties(features) {
  const candidates = [...distinctValuesByKey(features)].map(([key, values]) => ({
    key,
    tellsApart: values.size > features.length / 2,
    score: weightOfKey(key) * sumBy([...values], (value) => readabilityOf(value, key)),
  }));
  const ranked = orderBy(
    candidates.filter(({ score, tellsApart }) => score > 0 || tellsApart),
    [({ score }) => score > 0, ({ key }) => !ID_KEY.test(key), 'score'],
    ['desc'],
  );
  return {
    nameProperty: ranked[0]?.score > 0 ? ranked[0].key : null,
    nameProperties: ranked.map(({ key }) => key),
  };
}

// A repeated value counts once, so that a column of "Tennessee" loses to one of real names.
function distinctValuesByKey(features) {
  const valuesByKey = new Map();
  for (const { properties } of features) {
    for (const [key, value] of Object.entries(properties)) {
      const text = textOf(value);
      if (text === '' || (RECORD_KEEPING.test(text) && !PLAIN_NAME_KEY.test(key))) continue;
      valuesByKey.set(key, (valuesByKey.get(key) ?? new Set()).add(text));
    }
  }
  return valuesByKey;
}

function weightOfKey(key) {
  if (PLAIN_NAME_KEY.test(key)) return 4;
  if (OTHER_SUBJECT_KEY.test(key)) return 0.5;
  return NAME_KEY.test(key) ? 3 : 1;
}

/** From 1 for "Island Home", by way of "ISLAND_HOME" and "Cluster 9", down to 0 for "47093". */
function readabilityOf(value, key) {
  if (!WORD.test(value) || CODE.test(value) || value.length > LONGEST_NAME) {
    return NAME_KEY.test(key) ? 0.05 : 0;
  }
  if (/\d/.test(value)) return 0.4;
  const isOneCase = value === value.toUpperCase() || value === value.toLowerCase();
  return isOneCase || value.includes('_') ? 0.7 : 1;
}
