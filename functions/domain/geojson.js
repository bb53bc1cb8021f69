const OUTLINE_TYPES = ['Polygon', 'MultiPolygon'];

function nameOf(feature, index) {
  const properties = feature?.properties ?? {};
  const key = Object.keys(properties).find((each) => /name/i.test(each));
  return String(properties[key] ?? `Neighborhood ${index + 1}`);
}

/** Reads named outlines from GeoJSON text. Never throws: what it cannot use becomes a problem. */
export function readNeighborhoods(text) {
  const neighborhoods = [];
  const problems = [];
  try {
    const root = JSON.parse(text);
    (root.features ?? [root]).forEach((feature, index) => {
      const name = nameOf(feature, index);
      if (OUTLINE_TYPES.includes(feature?.geometry?.type)) {
        neighborhoods.push({ name, polygon: feature.geometry });
      } else {
        problems.push({ message: `${name} has no outline.` });
      }
    });
  } catch {
    problems.push({ message: "This isn't a GeoJSON file." });
  }
  return { neighborhoods, problems };
}
