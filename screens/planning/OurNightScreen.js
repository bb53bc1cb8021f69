import AlertsRow from '../../components/account/AlertsRow.js';
import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import NightStop from '../../components/planning/NightStop.js';
import Button from '../../components/ui/Button.js';
import useSavedIds from '../../hooks/data/useSavedIds.js';
import useOpenNeighborhood from '../../hooks/navigation/useOpenNeighborhood.js';
import useShareRows from '../../hooks/useShareRows.js';
import { useCountyStore } from '../../stores/county.js';
import { useNightOrderStore } from '../../stores/saves.js';

export default function OurNightScreen({ navigation }) {
  const openNeighborhood = useOpenNeighborhood();
  const share = useShareRows();
  const byId = useCountyStore((county) => county.byId);
  const { data: savedIds, status } = useSavedIds();
  const rows = savedIds?.flatMap((id) => byId.get(id) ?? []);
  const hasAny = rows?.length > 0;

  function swap(a, b) {
    const ids = rows.map((row) => row.neighborhood.id);
    [ids[a], ids[b]] = [ids[b], ids[a]];
    useNightOrderStore.setState({ ids });
  }

  return (
    <Frame
      eyebrow="The order stays on this phone"
      title="Our night"
      footer={
        hasAny && <Button title="Share the plan" icon="share-outline" onPress={() => share(rows)} />
      }
    >
      <ListPage
        feed={{ data: rows, status }}
        header={hasAny ? <AlertsRow /> : null}
        empty={{
          drawing: 'map',
          title: 'Nothing saved yet',
          message: 'Tap the star on a neighborhood to add it to your night.',
          action: { title: 'Find a neighborhood', onPress: () => navigation.navigate('Search') },
        }}
        keyExtractor={(row) => row.neighborhood.id}
        renderItem={({ item, index }) => (
          <NightStop
            row={item}
            index={index}
            count={rows.length}
            onChoose={openNeighborhood}
            onMove={swap}
          />
        )}
      />
    </Frame>
  );
}
