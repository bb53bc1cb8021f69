import { useController } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import { boundsOf } from '../../functions/domain/outline.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import usePickGeoJson from '../../hooks/usePickGeoJson.js';
import Field from '../forms/Field.js';
import HighlightShape from '../map/HighlightShape.js';
import MapSnippet from '../map/MapSnippet.js';
import ButtonRow from '../ui/ButtonRow.js';

export default function OutlineField({ form, onDraw }) {
  const { map } = useAdapters();
  const { field, fieldState } = useController({ control: form.control, name: 'polygon' });
  const outline = field.value;

  const [pick, isReading] = usePickGeoJson(({ neighborhoods }) => {
    if (neighborhoods.length > 1) {
      const message = `That file has ${neighborhoods.length} outlines. Use Import to choose among them.`;
      throw new Refusal('invalid', message);
    }
    field.onChange(neighborhoods[0].polygon);
  });

  return (
    <Field label="Outline" error={fieldState.error}>
      {outline && (
        <MapSnippet bounds={boundsOf(outline)}>
          <HighlightShape outline={outline} />
        </MapSnippet>
      )}
      <ButtonRow
        buttons={[
          map && { title: outline ? 'Draw again' : 'Draw it', icon: 'pencil', onPress: onDraw },
          { title: 'From a file', icon: 'document', isBusy: isReading, onPress: pick },
        ]}
      />
    </Field>
  );
}
