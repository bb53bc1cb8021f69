import { useState } from 'react';

import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import { confirmOutsideCounty } from '../../components/moderator/confirmOutsideCounty.js';
import OutlineDrawer from '../../components/moderator/OutlineDrawer.js';
import OutlineField from '../../components/moderator/OutlineField.js';
import RemoveRow from '../../components/moderator/RemoveRow.js';
import SwitchRow from '../../components/ui/SwitchRow.js';
import { isOutsideCounty } from '../../functions/domain/knoxCounty.js';
import { neighborhoodSchema } from '../../functions/domain/neighborhood.js';
import { boundsOf } from '../../functions/domain/outline.js';
import { Refusal } from '../../functions/domain/Refusal.js';
import useEditedItem from '../../hooks/forms/useEditedItem.js';
import useEditor from '../../hooks/forms/useEditor.js';
import {
  deleteNeighborhood,
  saveNeighborhoods,
  setNeighborhoodActive,
} from '../../services/moderation.js';
import { everyNeighborhoodFeed } from '../../stores/feeds/moderatorFeeds.js';
import { aroundMapCenter } from '../../stores/mapView.js';
import { widened } from '../../utils/map/geography.js';

async function saveOne(neighborhood, stored) {
  const isOutside = isOutsideCounty(neighborhood.polygon);
  const isNewOutline = JSON.stringify(neighborhood.polygon) !== stored?.polygon;
  if (isOutside && isNewOutline && !(await confirmOutsideCounty([neighborhood.name]))) {
    throw new Refusal('outside-county', "Not saved, since it's outside Knox County.");
  }
  await saveNeighborhoods([neighborhood], isOutside);
  return { message: `${neighborhood.name} is saved.` };
}

export default function EditNeighborhoodScreen() {
  const { id, stored } = useEditedItem(everyNeighborhoodFeed);
  const [isDrawing, setIsDrawing] = useState(false);
  const [drawing, setDrawing] = useState([]);
  const { form, submit, finish } = useEditor({
    schema: neighborhoodSchema,
    defaultValues: {
      id,
      name: stored?.name ?? '',
      polygon: stored ? JSON.parse(stored.polygon) : null,
    },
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
