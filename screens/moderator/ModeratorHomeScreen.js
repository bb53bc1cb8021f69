import { useIsFocused } from '@react-navigation/native';

import FeedState from '../../components/feedback/FeedState.js';
import Frame from '../../components/frame/Frame.js';
import Page from '../../components/frame/Page.js';
import ToolGrid from '../../components/moderator/ToolGrid.js';
import LinkRows from '../../components/ui/LinkRows.js';
import MenuRow from '../../components/ui/MenuRow.js';
import Section from '../../components/ui/Section.js';
import useFeed from '../../hooks/data/useFeed.js';
import { overviewFeed } from '../../stores/feeds/moderatorFeeds.js';
import { counted } from '../../utils/text/phrases.js';

const TOOLS = {
  reports: { screen: 'ReportFeed', icon: 'chatbubbles', title: 'Reports' },
  events: { screen: 'EventQueue', icon: 'calendar', title: 'Events' },
  neighborhoods: { screen: 'NeighborhoodList', icon: 'map', title: 'Neighborhoods' },
  sponsors: { screen: 'SponsorList', icon: 'storefront', title: 'Sponsors' },
  season: { screen: 'Season', icon: 'time', title: 'Season' },
  suspensions: { screen: 'Suspensions', icon: 'ban', title: 'Suspensions' },
  moderators: { screen: 'Moderators', icon: 'shield-checkmark', title: 'Moderators' },
};

function choresFor(counts) {
  return [
    counts.flags > 0 && {
      ...TOOLS.reports,
      icon: 'flag',
      tone: 'danger',
      title: `${counted(counts.flags, 'flag')} to review`,
    },
    counts.waitingEvents > 0 && {
      ...TOOLS.events,
      title: `${counted(counts.waitingEvents, 'event')} to verify`,
    },
    counts.neighborhoods === 0 && { ...TOOLS.neighborhoods, title: 'Put neighborhoods on the map' },
    counts.upcomingEvents === 0 && { ...TOOLS.events, title: "Add this season's events" },
    counts.sponsors === 0 && { ...TOOLS.sponsors, title: 'Add a first sponsor' },
    counts.moderators < 2 && { ...TOOLS.moderators, title: 'Add a second moderator' },
  ].filter(Boolean);
}

export default function ModeratorHomeScreen() {
  const { data: counts, status } = useFeed(useIsFocused() ? overviewFeed : null);
  const chores = counts && choresFor(counts);

  return (
    <Frame eyebrow="Thanks for helping" title="Moderator tools">
      <Page>
        <ToolGrid tools={Object.values(TOOLS)} />
        <Section title="Needs attention">
          {chores ? <LinkRows links={chores} /> : <FeedState status={status} count={1} />}
          {chores?.length === 0 && <MenuRow icon="checkmark" title="All caught up" />}
        </Section>
      </Page>
    </Frame>
  );
}
