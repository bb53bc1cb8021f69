import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { isOutsideCounty } from '../../functions/domain/knoxCounty.js';
import { neighborhoodSchema } from '../../functions/domain/neighborhood.js';
import { boundsOf } from '../../functions/domain/outline.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import useEditedId from '../../hooks/forms/useEditedId.js';
import useEditor from '../../hooks/forms/useEditor.js';
import {
  deleteNeighborhood,
  saveNeighborhoods,
  setNeighborhoodActive,
} from '../../services/neighborhoods.js';
import { aroundMapCenter } from '../../stores/mapView.js';
import { widened } from '../../utils/map/geography.js';
import SubmitButton from '../forms/SubmitButton.js';
import TextField from '../forms/TextField.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';
import SwitchRow from '../ui/SwitchRow.js';
import { confirmOutsideCounty } from './confirmOutsideCounty.js';
import OutlineDrawer from './OutlineDrawer.js';
import OutlineField from './OutlineField.js';
import RemoveRow from './RemoveRow.js';

async function saveOne(neighborhood, stored) {
  const isOutside = isOutsideCounty(neighborhood.polygon);
  const isNewOutline = !isEqual(neighborhood.polygon, stored?.polygon);
  if (isOutside && isNewOutline && !(await confirmOutsideCounty([neighborhood.name]))) {
    throw new Refusal('outside-county', "Not saved, since it's outside Knox County.");
  }
  await saveNeighborhoods([neighborhood], isOutside);
  return { message: `${neighborhood.name} is saved.` };
}

export default function NeighborhoodEditor({ stored }) {
  const id = useEditedId();
  const [isDrawing, setIsDrawing] = useState(false);
  const [drawing, setDrawing] = useState([]);
  const { form, submit, finish } = useEditor({
    schema: neighborhoodSchema,
    defaultValues: { id, name: stored?.name ?? '', polygon: stored?.polygon ?? null },
    save: (neighborhood) => saveOne(neighborhood, stored),
    hasOtherWork: drawing.length > 0,
  });

  function takeOutline(outline) {
    form.setValue('polygon', outline, { shouldDirty: true, shouldValidate: true });
    setIsDrawing(false);
  }

  if (isDrawing) {
    const outline = form.getValues('polygon');
    return (
      <OutlineDrawer
        history={drawing}
        initialBounds={outline ? widened(boundsOf(outline)) : aroundMapCenter()}
        onChange={setDrawing}
        onDone={takeOutline}
        onExit={() => setIsDrawing(false)}
      />
    );
  }

  return (
    <Frame
      eyebrow="Moderator"
      title={stored?.name ?? 'New neighborhood'}
      footer={<SubmitButton form={form} submit={submit} title="Save" />}
    >
      <Page>
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        <OutlineField form={form} onDraw={() => setIsDrawing(true)} />
        {stored && (
          <>
            <SwitchRow
              icon="map"
              title="On the map"
              detail="Its votes and reports are kept either way."
              isOn={stored.active}
              onChange={(isOn) => setNeighborhoodActive(id, isOn)}
            />
            <RemoveRow
              title="Delete neighborhood"
              consequence="This works only if it has no votes or reports, and can't be undone."
              onRemove={() => deleteNeighborhood(id).then(() => finish({ message: 'Deleted.' }))}
            />
          </>
        )}
      </Page>
    </Frame>
  );
}
