import { useAdapters } from '../contexts/AdaptersContext.js';
import { MOST_BYTES, readNeighborhoods, TOO_LARGE } from '../functions/domain/geojson.js';
import { Refusal } from '../functions/domain/Refusal.js';
import useAction from './useAction.js';

/** What `readNeighborhoods` makes of the text. Throws the first problem if nothing is usable. */
export function readUsable(text) {
  const reading = readNeighborhoods(text);
  if (reading.neighborhoods.length === 0) throw new Refusal('invalid', reading.problems[0].message);
  return reading;
}

/** `[pick, isReading]` for a button that lets someone choose a file of outlines. */
export default function usePickGeoJson(onRead) {
  const { pickFile } = useAdapters();
  return useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    if (file.size > MOST_BYTES) throw new Refusal('invalid', TOO_LARGE);
    onRead(readUsable(await file.text()));
  });
}
