import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useRankedRow } from '../../hooks/useCounty.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';
import NeighborhoodFinder from './NeighborhoodFinder.js';

/** The frame of a form about one neighborhood. Its title names it, and opens the picker. */
export default function NeighborhoodFormFrame({ form, eyebrow, footer, children }) {
  const { field } = useController({ control: form.control, name: 'neighborhoodId' });
  const name = useRankedRow(field.value).data?.neighborhood.name;
  const [wantsAnother, setWantsAnother] = useState(false);
  const isPicking = wantsAnother || !name;

  function pick(id) {
    field.onChange(id);
    setWantsAnother(false);
  }

  const titleAction = name && {
    label: `${eyebrow} ${name}, ${isPicking ? 'keep' : 'change'} neighborhood`,
    onPress: () => setWantsAnother(!isPicking),
  };
  return (
    <Frame
      exit={wantsAnother ? 'back' : 'close'}
      onExit={wantsAnother ? () => setWantsAnother(false) : undefined}
      eyebrow={eyebrow}
      title={name ?? 'Pick a neighborhood'}
      titleAction={titleAction}
      hasBanners={false}
      footer={!isPicking && footer}
    >
      {isPicking ? <NeighborhoodFinder onChoose={pick} /> : <Page>{children}</Page>}
    </Frame>
  );
}
