import { useAdapters } from '../../contexts/AdaptersContext.js';
import useAction from '../../hooks/useAction.js';
import { askLocationPermission, useLocationStore } from '../../stores/location.js';
import MenuRow from '../ui/MenuRow.js';

export default function LocationRow() {
  const { openSettings } = useAdapters();
  const { isAllowed, canAsk } = useLocationStore();
  const [change] = useAction(canAsk ? askLocationPermission : openSettings);
  const detail = isAllowed ? 'On, for the map and Near me only' : 'Off. Turn it on to use Near me.';
  return <MenuRow icon="locate" title="Location" detail={detail} onPress={change} />;
}
