import { useNavigation } from '@react-navigation/native';

import { useIsModerator } from '../../hooks/data/useUser.js';
import EmptyState from '../feedback/EmptyState.js';
import Frame from '../frame/Frame.js';
import Page from '../frame/Page.js';

/** Closes the tools the moment that the role goes. The server checks for itself. */
export default function ModeratorsOnly({ children }) {
  const navigation = useNavigation();
  if (useIsModerator()) return children;
  return (
    <Frame eyebrow="Porchglow" title="Moderator tools">
      <Page>
        <EmptyState
          icon="lock-closed"
          title="These tools are for moderators"
          message="If you should have them, ask a moderator to add you."
          action={{ title: 'Back to Porchglow', onPress: () => navigation.popTo('Home') }}
        />
      </Page>
    </Frame>
  );
}
