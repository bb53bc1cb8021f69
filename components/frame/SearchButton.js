import { useNavigation } from '@react-navigation/native';

import RoundButton from '../ui/RoundButton.js';

export default function SearchButton() {
  const navigation = useNavigation();
  return <RoundButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />;
}
