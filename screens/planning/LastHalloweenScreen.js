import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import RecapCard from '../../components/planning/RecapCard.js';
import useRecaps from '../../hooks/data/useRecaps.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import { usePhaseStore } from '../../stores/phase.js';

export default function LastHalloweenScreen() {
  const openNeighborhood = useOpenNeighborhood();
  const { text } = usePhaseStore();
  const recaps = useRecaps();
  return (
    <Frame
      eyebrow={text.status}
      title={recaps[0] ? `Halloween ${recaps[0].year}` : 'Last Halloween'}
    >
      <ListPage
        feed={{ data: recaps }}
        empty={{
          drawing: 'ghost',
          title: 'Nothing to look back on',
          message: 'Nobody reported that night.',
        }}
        renderItem={({ item }) => (
          <RecapCard title={item.name} recap={item} onPress={() => openNeighborhood(item.id)} />
        )}
      />
    </Frame>
  );
}
