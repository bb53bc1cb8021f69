import AboutSection from '../../components/account/AboutSection.js';
import AlertsRow from '../../components/account/AlertsRow.js';
import BlockedRow from '../../components/account/BlockedRow.js';
import LocationRow from '../../components/account/LocationRow.js';
import SignInCard from '../../components/account/SignInCard.js';
import SignOutRow from '../../components/account/SignOutRow.js';
import Banner from '../../components/feedback/Banner.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import WaitingEntries from '../../components/outbox/WaitingEntries.js';
import LinkRows from '../../components/ui/LinkRows.js';
import Section from '../../components/ui/Section.js';
import { accountRefusal } from '../../functions/domain/account.js';
import { useIsModerator, useProfile, useUser } from '../../hooks/data/useUser.js';

const MODERATOR_LINK = {
  screen: 'ModeratorHome',
  icon: 'shield-checkmark',
  title: 'Moderator tools',
};
const MY_LINKS = [
  { screen: 'OurNight', icon: 'star', title: 'Our night', detail: 'Saved neighborhoods' },
  { screen: 'MyVotes', icon: 'thumbs-up', title: 'My votes' },
  { screen: 'MyReports', icon: 'chatbubble', title: 'My reports' },
  { screen: 'MySuggestions', icon: 'calendar', title: 'My suggestions' },
];
const DELETE_LINK = {
  screen: 'DeleteAccount',
  icon: 'trash',
  title: 'Delete account',
  tone: 'danger',
};

export default function AccountScreen() {
  const user = useUser();
  const isModerator = useIsModerator();
  const refusal = accountRefusal(useProfile());

  return (
    <Frame eyebrow={user?.email ?? 'Not signed in'} title="Account">
      <Page>
        {refusal && <Banner icon="ban" tone="danger" title={refusal.message} />}
        <WaitingEntries />
        {user ? <LinkRows links={[isModerator && MODERATOR_LINK, ...MY_LINKS]} /> : <SignInCard />}
        <Section title="Settings">
          {user && <AlertsRow />}
          <LocationRow />
          <BlockedRow />
          {user && <SignOutRow />}
          {user && <LinkRows links={[DELETE_LINK]} />}
        </Section>
        <AboutSection />
      </Page>
    </Frame>
  );
}
