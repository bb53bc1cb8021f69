import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const APPLE_TYPES = {
  'text/calendar': 'com.apple.ical.ics',
  'application/geo+json': 'public.json',
};

/** Phones do not agree on a type for .geojson, so any file can be picked. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  return canceled ? null : new File(assets[0].uri);
}

export async function shareFile({ name, mimeType, text }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}
