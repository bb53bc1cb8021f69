import { useController } from 'react-hook-form';

import { useAdapters } from '../../contexts/AdaptersContext.js';
import { useCountyStore } from '../../stores/county.js';
import { coverageAt } from '../../utils/map/geography.js';
import PlaceSnippet from '../map/PlaceSnippet.js';
import ButtonRow from '../ui/ButtonRow.js';
import Caption from '../ui/Caption.js';
import Field from './Field.js';

const NO_MAP = "Setting a pin needs the map, which isn't available right now.";

export default function PlaceField({ form, label, hint, isOptional, onPick }) {
  const { map } = useAdapters();
  const { field, fieldState } = useController({ control: form.control, name: 'location' });
  const isUncovered = useCountyStore(
    ({ neighborhoods }) => field.value && !coverageAt(neighborhoods, field.value).isCovered,
  );
  const buttons = [
    {
      title: field.value ? 'Move the pin' : 'Set the pin',
      icon: 'location',
      isDisabled: !map,
      onPress: onPick,
    },
    isOptional && field.value && { title: 'Remove the pin', onPress: () => field.onChange(null) },
  ];
  return (
    <Field label={label} hint={map ? hint : NO_MAP} error={fieldState.error}>
      {field.value && <PlaceSnippet point={field.value} />}
      {isUncovered && (
        <Caption icon="compass" tone="danger">
          This pin is outside the area we cover.
        </Caption>
      )}
      <ButtonRow buttons={buttons} />
    </Field>
  );
}
