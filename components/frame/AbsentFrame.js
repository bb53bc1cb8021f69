import { useNavigation } from '@react-navigation/native';
import { capitalize } from 'es-toolkit';

import EmptyState from '../feedback/EmptyState.js';
import FeedState from '../feedback/FeedState.js';
import Frame from './Frame.js';
import Page from './Page.js';

/** The screen for one `thing` while its feed has not loaded, or has loaded as null. */
export default function AbsentFrame({ thing, feed }) {
  const navigation = useNavigation();
  const isGone = feed.data === null;
  return (
    <Frame eyebrow="Porchglow" title={capitalize(thing)}>
      <Page>
        {isGone ? (
          <EmptyState
            drawing="ghost"
            title={`We can't find that ${thing}`}
            message="It isn't listed anymore, or the link is wrong."
            action={{ title: 'Look around', onPress: () => navigation.popTo('Home') }}
          />
        ) : (
          <FeedState status={feed.status} />
        )}
      </Page>
    </Frame>
  );
}
