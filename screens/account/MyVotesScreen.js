import Banner from '../../components/feedback/Banner.js';
import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import WaitingEntries from '../../components/outbox/WaitingEntries.js';
import Button from '../../components/ui/Button.js';
import MenuRow from '../../components/ui/MenuRow.js';
import { QUESTIONS } from '../../constants/questions.js';
import { VOTE_RATINGS } from '../../functions/domain/vote.js';
import { useNeighborhoodName } from '../../hooks/data/useCounty.js';
import { useMyVotes } from '../../hooks/data/useMyVotes.js';
import { usePhaseStore } from '../../stores/phase.js';
import { dotted } from '../../utils/text/phrases.js';

function VoteRow({ vote, onEdit }) {
  const name = useNeighborhoodName(vote.neighborhoodId);
  const ratings = VOTE_RATINGS.map((field) => `${QUESTIONS[field].label} ${vote[field]}`);
  return (
    <MenuRow title={name} detail={dotted(...ratings)}>
      {onEdit && (
        <Button
          kind="secondary"
          isSmall
          title="Edit"
          label={`Edit vote for ${name}`}
          onPress={() => onEdit(vote.neighborhoodId)}
        />
      )}
    </MenuRow>
  );
}

export default function MyVotesScreen({ navigation }) {
  const { season, text } = usePhaseStore();
  const isOpen = !text.noVoting;
  const openForm = (neighborhoodId) => navigation.navigate('VoteForm', { neighborhoodId });

  return (
    <Frame eyebrow={`Halloween ${season.year}`} title="My votes">
      <ListPage
        feed={useMyVotes()}
        header={
          <>
            {!isOpen && <Banner icon="hourglass" title={text.noVoting} />}
            <WaitingEntries kinds={['vote']} />
          </>
        }
        empty={{
          drawing: 'porch',
          title: 'No votes yet',
          message: 'In October, tell other families what to expect in the neighborhoods you know.',
          action: isOpen && { title: 'Vote', onPress: openForm },
        }}
        renderItem={({ item }) => <VoteRow vote={item} onEdit={isOpen && openForm} />}
      />
    </Frame>
  );
}
