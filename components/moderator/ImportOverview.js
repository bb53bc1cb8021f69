import { countBy } from 'es-toolkit';
import { useMemo } from 'react';

import { nameOf } from '../../functions/domain/geojson.js';
import { boundsOf } from '../../functions/domain/outline.js';
import { joinBounds } from '../../utils/map/geography.js';
import { dotted } from '../../utils/text/phrases.js';
import Field from '../forms/Field.js';
import HighlightShape from '../map/HighlightShape.js';
import MapSnippet from '../map/MapSnippet.js';
import Chip from '../ui/Chip.js';
import { Row } from '../ui/layout.js';
import Type from '../ui/Type.js';

const TONES = { new: 'accent', update: 'muted', skipped: 'runningLow' };

export default function ImportOverview({ reading, rows, nameProperty, onNameProperty }) {
  const { neighborhoods, nameProperties } = reading;
  const bounds = useMemo(
    () => joinBounds(neighborhoods.map(({ polygon }) => boundsOf(polygon))),
    [neighborhoods],
  );
  const counts = countBy(rows, ({ status }) => status);

  return (
    <>
      <MapSnippet bounds={bounds}>
        {rows.map(
          ({ index, feature, status }) =>
            feature && (
              <HighlightShape key={index} outline={feature.polygon} tone={TONES[status]} />
            ),
        )}
      </MapSnippet>
      {nameProperties.length > 1 && (
        <Field label="Take the names from">
          <Row wraps role="radiogroup" aria-label="Take the names from">
            {nameProperties.map((property) => (
              <Chip
                key={property}
                role="radio"
                label={`${property}: ${nameOf(neighborhoods[0], property).slice(0, 20)}`}
                isOn={property === nameProperty}
                onPress={() => onNameProperty(property)}
              />
            ))}
          </Row>
        </Field>
      )}
      <Type kind="heading">
        {dotted(
          counts.new && `${counts.new} new`,
          counts.update && `${counts.update} to update`,
          counts.skipped && `${counts.skipped} skipped`,
        )}
      </Type>
    </>
  );
}
