import { useState } from 'react';

import SearchBox from '../../components/forms/SearchBox.js';
import Frame from '../../components/frame/Frame.js';
import { ListPage } from '../../components/frame/Page.js';
import { NO_MATCH } from '../../components/neighborhood/emptyStates.js';
import ButtonRow from '../../components/ui/ButtonRow.js';
import MenuRow from '../../components/ui/MenuRow.js';
import RoundButton from '../../components/ui/RoundButton.js';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { writeNeighborhoods } from '../../functions/domain/geojson.js';
import useEveryNeighborhood from '../../hooks/data/useEveryNeighborhood.js';
import useAction from '../../hooks/useAction.js';
import { fetchEveryNeighborhood } from '../../services/neighborhoods.js';
import { searchByName } from '../../utils/nameSearch.js';

const NONE_YET = {
  drawing: 'map',
  title: 'No neighborhoods yet',
  message: 'Import a file of outlines, or add one and draw it on the map.',
};

export default function NeighborhoodListScreen({ navigation }) {
  const { shareFile } = useAdapters();
  const [query, setQuery] = useState('');
  const { data: all, status } = useEveryNeighborhood();
  const hasAny = all?.length > 0;

  const [exportAll, isExporting] = useAction(async () => {
    const text = writeNeighborhoods(await fetchEveryNeighborhood());
    return shareFile({ name: 'neighborhoods.geojson', mimeType: 'application/geo+json', text });
  });

  const buttons = [
    { title: 'Import', icon: 'download', onPress: () => navigation.navigate('Import') },
    {
      title: 'Add one',
      icon: 'add',
      kind: 'primary',
      onPress: () => navigation.navigate('EditNeighborhood'),
    },
  ];

  return (
    <Frame
      eyebrow="Moderator"
      title="Neighborhoods"
      actions={
        hasAny && (
          <RoundButton
            icon="share-outline"
            label="Export all"
            isBusy={isExporting}
            onPress={exportAll}
          />
        )
      }
      footer={<ButtonRow buttons={buttons} />}
    >
      {hasAny && <SearchBox value={query} onChangeText={setQuery} />}
      <ListPage
        feed={{ data: all && searchByName(all, query), status }}
        empty={hasAny ? NO_MATCH : NONE_YET}
        renderItem={({ item: { id, name, active = true } }) => (
          <MenuRow
            title={name}
            detail={!active && 'Off the map'}
            onPress={() => navigation.navigate('EditNeighborhood', { id })}
          />
        )}
      />
    </Frame>
  );
}
