import { useController } from 'react-hook-form';

import { aroundMapCenter } from '../../stores/mapView.js';
import { surroundingsOf } from '../../utils/map/geography.js';
import Button from '../ui/Button.js';
import MapEditorFrame from './MapEditorFrame.js';
import PlacePin from './PlacePin.js';

/** Sets a form's `location` by a pin on the map. */
export default function PlacePicker({ form, onDone }) {
  const { field } = useController({ control: form.control, name: 'location' });
  return (
    <MapEditorFrame
      eyebrow="Tap the map to set the pin"
      title="Where is it?"
      initialBounds={field.value ? surroundingsOf(field.value) : aroundMapCenter()}
      onExit={onDone}
      onPress={field.onChange}
      footer={<Button title="Use this place" isDisabled={!field.value} onPress={onDone} />}
    >
      {field.value && <PlacePin point={field.value} onMove={field.onChange} />}
    </MapEditorFrame>
  );
}
