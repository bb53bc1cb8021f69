import SignInCard from '../../components/account/SignInCard.js';
import SignOutRow from '../../components/account/SignOutRow.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import WaitingEntries from '../../components/outbox/WaitingEntries.js';
import MenuRow from '../../components/ui/MenuRow.js';
import { useIsModerator, useUser } from '../../hooks/useUser.js';

export default function AccountScreen({ navigation }) {
  const user = useUser();
  const isModerator = useIsModerator();
  return (
    <Frame eyebrow={user?.email ?? 'Not signed in'} title="Account">
      <Page>
        <WaitingEntries />
        {user ? (
          <>
            <MenuRow
              icon="thumbs-up"
              title="My votes"
              onPress={() => navigation.navigate('MyVotes')}
            />
            {isModerator && (
              <MenuRow
                icon="shield-checkmark"
                title="Moderator tools"
                onPress={() => navigation.navigate('ModeratorHome')}
              />
            )}
            <SignOutRow />
          </>
        ) : (
          <SignInCard />
        )}
      </Page>
    </Frame>
  );
}
