import { useEffect } from 'react';

import { VOTE_RATINGS } from '../../functions/domain/vote.js';
import { unanswered } from '../../utils/unanswered.js';
import QuestionField from '../forms/QuestionField.js';
import TagsField from '../forms/TagsField.js';

export const BLANK_VOTE = { ...unanswered(VOTE_RATINGS), tags: [] };

/** An `earlierVote` can arrive after the form has opened. It fills only what is unanswered. */
export default function VoteFields({ form, earlierVote }) {
  const { getFieldState, resetField } = form;
  // Beside the fields, since only a mounted field can be reset.
  useEffect(() => {
    if (earlierVote === undefined) return;
    for (const [name, blank] of Object.entries(BLANK_VOTE)) {
      const defaultValue = earlierVote?.[name] ?? blank;
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue });
    }
  }, [earlierVote, getFieldState, resetField]);

  return (
    <>
      {VOTE_RATINGS.map((name) => (
        <QuestionField key={name} form={form} name={name} />
      ))}
      <TagsField form={form} />
    </>
  );
}
