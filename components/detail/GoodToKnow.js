import { TAG_LABELS } from '../../constants/questions.js';
import { VOTE_TAGS } from '../../functions/domain/vote.js';
import Card from '../ui/Card.js';
import { Row } from '../ui/layout.js';
import Pill from '../ui/Pill.js';
import Type from '../ui/Type.js';

/** How many voters gave each tag. Those that are the neighborhood's own are ticked. */
export default function GoodToKnow({ votes, ownTags }) {
  const given = VOTE_TAGS.filter((tag) => votes[tag] > 0).sort((a, b) => votes[b] - votes[a]);
  if (given.length === 0) return null;
  return (
    <Card>
      <Type kind="heading">Good to know</Type>
      <Row gap="xs" wraps>
        {given.map((tag) => (
          <Pill
            key={tag}
            icon={ownTags.includes(tag) && 'checkmark'}
            text={`${TAG_LABELS[tag]} · ${votes[tag]} of ${votes.count}`}
          />
        ))}
      </Row>
    </Card>
  );
}
