import { StyleSheet } from 'react-native';

import { useMyVote } from '../../hooks/data/useMyVotes.js';
import useSignedInNavigate from '../../hooks/navigation/useSignedInNavigate.js';
import { usePhaseStore } from '../../stores/phase.js';
import Button from '../ui/Button.js';
import Caption from '../ui/Caption.js';
import { Row } from '../ui/layout.js';

function VoteButton({ neighborhoodId, ...props }) {
  const hasVoted = Boolean(useMyVote(neighborhoodId));
  return <Button title={hasVoted ? 'Edit my vote' : 'Vote'} {...props} />;
}

export default function ContributeButtons({ neighborhoodId }) {
  const navigate = useSignedInNavigate();
  const { phase, text } = usePhaseStore();
  const opening = (screen, isOpen) => ({
    kind: isOpen ? 'primary' : 'secondary',
    isDisabled: !isOpen,
    style: styles.button,
    onPress: () => navigate(screen, { neighborhoodId }),
  });

  return (
    <>
      {phase !== 'live' && (
        <Caption isCentered>{[text.noVoting, text.noReports].join('\n').trim()}</Caption>
      )}
      <Row>
        {phase !== 'live' && (
          <VoteButton
            neighborhoodId={neighborhoodId}
            {...opening('VoteForm', phase === 'voting')}
          />
        )}
        <Button title="Report now" {...opening('ReportForm', phase === 'live')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 8 },
});
