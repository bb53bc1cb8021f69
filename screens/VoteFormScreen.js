import { useWatch } from 'react-hook-form';

import Banner from '../components/feedback/Banner.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import NeighborhoodFormFrame from '../components/neighborhood/NeighborhoodFormFrame.js';
import VoteFields, { BLANK_VOTE } from '../components/neighborhood/VoteFields.js';
import Caption from '../components/ui/Caption.js';
import { voteSchema } from '../functions/domain/vote.js';
import { useMyVote } from '../hooks/data/useMyVotes.js';
import useEditor from '../hooks/forms/useEditor.js';
import useReturnToDetail from '../hooks/navigation/useReturnToDetail.js';
import { contribute } from '../stores/outbox/contribute.js';
import { usePhaseStore } from '../stores/phase.js';

export default function VoteFormScreen({ route }) {
  const { season, text } = usePhaseStore();
  const { form, submit } = useEditor({
    schema: voteSchema,
    defaultValues: { ...BLANK_VOTE, neighborhoodId: route.params?.neighborhoodId ?? null },
    save: (vote) => contribute('vote', { ...vote, season: season.year }),
    leave: useReturnToDetail(),
  });
  const earlierVote = useMyVote(useWatch({ control: form.control, name: 'neighborhoodId' }));

  return (
    <NeighborhoodFormFrame
      form={form}
      eyebrow="What do you expect this year?"
      footer={
        <SubmitButton form={form} submit={submit} title={earlierVote ? 'Update vote' : 'Send vote'}>
          <Caption icon="lock-closed" isCentered>
            Counted without your name
          </Caption>
        </SubmitButton>
      }
    >
      {text.noVoting && <Banner icon="hourglass" title={text.noVoting} />}
      <VoteFields form={form} earlierVote={earlierVote} />
    </NeighborhoodFormFrame>
  );
}
