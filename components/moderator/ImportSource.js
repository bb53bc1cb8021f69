import { useState } from 'react';

import useAction from '../../hooks/useAction.js';
import usePickGeoJson, { readUsable } from '../../hooks/usePickGeoJson.js';
import Field from '../forms/Field.js';
import TextBox, { VERBATIM } from '../forms/TextBox.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Type from '../ui/Type.js';

export default function ImportSource({ onRead }) {
  const [text, setText] = useState('');
  const [pick, isReading] = usePickGeoJson(onRead);
  const [preview] = useAction(() => onRead(readUsable(text)));

  return (
    <Frame
      eyebrow="Moderator"
      title="Import outlines"
      footer={text !== '' && <Button title="Preview" onPress={preview} />}
    >
      <Page>
        <Card>
          <Type kind="heading">From a GeoJSON file</Type>
          <Type tone="muted">
            Up to 25 MB and 3,000 neighborhoods. You'll see what would change before anything is
            saved.
          </Type>
          <Button title="Choose a file" icon="document" isBusy={isReading} onPress={pick} />
        </Card>
        <Field label="Or paste GeoJSON">
          <TextBox
            label="GeoJSON text"
            multiline
            value={text}
            onChangeText={setText}
            {...VERBATIM}
          />
        </Field>
      </Page>
    </Frame>
  );
}
