import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import useLeaveGuard from '../../hooks/forms/useLeaveGuard.js';
import useAction from '../../hooks/useAction.js';
import { saveNeighborhoods } from '../../services/neighborhoods.js';
import { showToast } from '../../stores/feedback.js';
import { neighborhoodToSave, planImport } from '../../utils/importPlan.js';
import { counted } from '../../utils/text/phrases.js';
import Frame from '../frame/Frame.js';
import { ListPage } from '../frame/Page.js';
import Button from '../ui/Button.js';
import Meter from '../ui/Meter.js';
import { confirmOutsideCounty } from './confirmOutsideCounty.js';
import ImportOverview from './ImportOverview.js';
import ImportRow from './ImportRow.js';

export default function ImportPreview({ reading, stored }) {
  const navigation = useNavigation();
  // The plan holds still while the import changes what is stored.
  const [storedBefore] = useState(stored);
  const [nameProperty, setNameProperty] = useState(reading.nameProperty);
  const [corrections, setCorrections] = useState({});
  const [savedCount, setSavedCount] = useState(null);
  const liftGuard = useLeaveGuard(Object.keys(corrections).length > 0);

  const rows = useMemo(
    () => planImport(reading, storedBefore, { nameProperty, corrections }),
    [reading, storedBefore, nameProperty, corrections],
  );
  const included = rows.filter(({ status }) => status !== 'skipped');
  const howMany = counted(included.length, 'neighborhood');

  const isSaving = savedCount !== null;
  const [save] = useAction(async () => {
    const outside = included
      .filter(({ feature }) => feature.isOutsideCounty)
      .map(({ name }) => name);
    if (outside.length > 0 && !(await confirmOutsideCounty(outside))) return;
    setSavedCount(0);
    await saveNeighborhoods(
      included.map(neighborhoodToSave),
      outside.length > 0,
      setSavedCount,
    ).finally(() => setSavedCount(null));
    showToast(`Imported ${howMany}.`);
    liftGuard();
    if (navigation.isFocused()) navigation.goBack();
  });

  const correct = (index) => (change) =>
    setCorrections((all) => ({ ...all, [index]: { ...all[index], ...change } }));
  const progress = `Saved ${savedCount} of ${included.length}`;

  return (
    <Frame
      eyebrow="Before it goes on the map"
      title="Check the import"
      footer={
        <>
          {isSaving && (
            <Meter role="progressbar" aria-label={progress} share={savedCount / included.length} />
          )}
          <Button
            title={isSaving ? progress : `Import ${howMany}`}
            isBusy={isSaving}
            isDisabled={included.length === 0}
            onPress={save}
          />
        </>
      }
    >
      <ListPage
        feed={{ data: rows }}
        keyExtractor={(row) => String(row.index)}
        header={
          <ImportOverview
            reading={reading}
            rows={rows}
            nameProperty={nameProperty}
            onNameProperty={setNameProperty}
          />
        }
        renderItem={({ item }) => <ImportRow row={item} onCorrect={correct(item.index)} />}
      />
    </Frame>
  );
}
