import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import Banner from '../components/feedback/Banner.js';
import QuestionField from '../components/forms/QuestionField.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import TagsField from '../components/forms/TagsField.js';
import NeighborhoodFormFrame from '../components/neighborhood/NeighborhoodFormFrame.js';
import Caption from '../components/ui/Caption.js';
import { VOTE_RATINGS, voteSchema } from '../functions/domain/vote.js';
import { useMyVote } from '../hooks/data/useMyVotes.js';
import useEditor from '../hooks/forms/useEditor.js';
import useReturnToDetail from '../hooks/navigation/useReturnToDetail.js';
import { contribute } from '../stores/outbox/contribute.js';
import { usePhaseStore } from '../stores/phase.js';
import { unanswered } from '../utils/unanswered.js';

const BLANK_VOTE = { ...unanswered(VOTE_RATINGS), tags: [] };

export default function VoteFormScreen({ route }) {
  const { season, text } = usePhaseStore();
  const { form, submit } = useEditor({
    schema: voteSchema,
    defaultValues: { ...BLANK_VOTE, neighborhoodId: route.params?.neighborhoodId ?? null },
    save: (vote) => contribute('vote', { ...vote, season: season.year }),
    leave: useReturnToDetail(),
  });
  const earlierVote = useMyVote(useWatch({ control: form.control, name: 'neighborhoodId' }));

  // An earlier vote can arrive after the form has opened. It fills only what has not been answered.
  const { getFieldState, resetField } = form;
  useEffect(() => {
    if (earlierVote === undefined) return;
    for (const [name, blank] of Object.entries(BLANK_VOTE)) {
      const defaultValue = earlierVote?.[name] ?? blank;
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue });
    }
  }, [earlierVote, getFieldState, resetField]);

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
      {VOTE_RATINGS.map((name) => (
        <QuestionField key={name} form={form} name={name} />
      ))}
      <TagsField form={form} />
    </NeighborhoodFormFrame>
  );
}
