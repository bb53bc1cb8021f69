import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import EventList from '../../components/events/EventList.js';
import TabFrame from '../../components/frame/TabFrame.js';
import ChipBar, { filteredOut } from '../../components/ui/ChipBar.js';
import RoundButton from '../../components/ui/RoundButton.js';
import { inKnoxville } from '../../functions/domain/time.js';
import { useEvents } from '../../hooks/data/useListings.js';
import useSignedInNavigate from '../../hooks/navigation/useSignedInNavigate.js';
import { useClockStore } from '../../stores/clock.js';
import { eventDayText } from '../../utils/text/eventText.js';

const FILTERS = [
  { key: 'today', label: 'Today', keeps: (event, endOfToday) => event.startsAt <= endOfToday },
  { key: 'family', label: 'Family-friendly', keeps: (event) => event.familyFriendly },
];

export default function EventsScreen() {
  const navigation = useNavigation();
  const navigateSignedIn = useSignedInNavigate();
  const endOfToday = useClockStore(({ now }) => inKnoxville(now).endOf('day').toMillis());
  const [chosen, setChosen] = useState([]);
  const { data: events, status } = useEvents();
  const active = FILTERS.filter(({ key }) => chosen.includes(key));
  const shown = events?.filter((event) => active.every(({ keeps }) => keeps(event, endOfToday)));

  const suggest = () => navigateSignedIn('SuggestEvent');
  const noneYet = {
    drawing: 'party',
    title: 'No verified events yet',
    message: 'Know of a trunk-or-treat or a parade? Tell us about it.',
    action: { title: 'Suggest one', onPress: suggest },
  };

  return (
    <TabFrame
      eyebrow="Checked by our moderators"
      title="Events"
      actions={<RoundButton icon="add" label="Suggest an event" onPress={suggest} />}
    >
      <ChipBar filters={FILTERS} chosen={chosen} onChange={setChosen} />
      <EventList
        feed={{ data: shown, status }}
        empty={events?.length ? filteredOut(setChosen) : noneYet}
        groupOf={(event) => eventDayText(event, endOfToday)}
        onChoose={(id) => navigation.navigate('Event', { id })}
      />
    </TabFrame>
  );
}
