import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useRankedRow } from '../../hooks/data/useCounty.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';
import NeighborhoodFinder from './NeighborhoodFinder.js';

/** The frame of a form about one neighborhood. Its title names it, and opens the picker. */
export default function NeighborhoodFormFrame({ form, eyebrow, footer, children }) {
  const { field } = useController({ control: form.control, name: 'neighborhoodId' });
  const { name, centroid } = useRankedRow(field.value).data?.neighborhood ?? {};
  const [wantsAnother, setWantsAnother] = useState(false);
  const isPicking = wantsAnother || !name;

  function pick(id) {
    field.onChange(id);
    setWantsAnother(false);
  }

  const question = isPicking ? 'Which neighborhood?' : eyebrow;
  const titleAction = name && {
    label: `${question} ${name}, ${isPicking ? 'keep' : 'change'} neighborhood`,
    onPress: () => setWantsAnother(!isPicking),
  };
  return (
    <Frame
      exit={wantsAnother ? 'back' : 'close'}
      onExit={wantsAnother ? () => setWantsAnother(false) : undefined}
      eyebrow={question}
      title={name ?? 'Pick a neighborhood'}
      titleAction={titleAction}
      hasBanners={false}
      footer={!isPicking && footer}
    >
      {isPicking ? (
        <NeighborhoodFinder origin={centroid} onChoose={pick} />
      ) : (
        <Page>{children}</Page>
      )}
    </Frame>
  );
}
