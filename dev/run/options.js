import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { readNeighborhoods } from '../../functions/domain/geojson.js';
import { sampleNeighborhoods } from '../samples/neighborhoods.js';
import { PHASES } from '../samples/seasons.js';
import { SetupProblem } from './lifecycle.js';

const FLAGS = {
  phase: { type: 'string', default: 'live' },
  empty: { type: 'boolean' },
  neighborhoods: { type: 'string' },
  lan: { type: 'boolean' },
};

const USAGE = 'The flags are --phase NAME, --empty, --neighborhoods FILE and --lan.';

async function neighborhoodsFor({ empty, neighborhoods: file }) {
  if (empty && file) throw new Error('Choose either --empty or --neighborhoods.');
  if (!file) return empty ? [] : sampleNeighborhoods();
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const { neighborhoods, problems } = readNeighborhoods(await readFile(file, 'utf8'));
  if (neighborhoods.length === 0) throw new Error(`${file}: ${problems[0].message}`);
  problems.forEach(({ message }) => console.warn(`${file}: ${message}`));
  return neighborhoods;
}

function findLanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('--lan needs this machine to be on a network.');
  return found.address;
}

export async function readOptions() {
  try {
    const { values } = parseArgs({ options: FLAGS });
    if (!PHASES.includes(values.phase)) throw new Error(`--phase is one of ${PHASES.join(', ')}.`);
    return {
      phase: values.phase,
      neighborhoods: await neighborhoodsFor(values),
      lanAddress: values.lan && findLanAddress(),
    };
  } catch (error) {
    throw new SetupProblem(
      error.code?.startsWith('ERR_PARSE_ARGS') ? `${error.message}. ${USAGE}` : error.message,
    );
  }
}
