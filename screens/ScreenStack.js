import { createNativeStackNavigator } from '@react-navigation/native-stack';

import usePalette from '../hooks/usePalette.js';
import useReducedMotion from '../hooks/useReducedMotion.js';
import AccountScreen from './account/AccountScreen.js';
import MyVotesScreen from './account/MyVotesScreen.js';
import SignInScreen from './account/SignInScreen.js';
import HomeTabs from './HomeTabs.js';
import NeighborhoodScreen from './NeighborhoodScreen.js';
import ReportFormScreen from './ReportFormScreen.js';
import SearchScreen from './SearchScreen.js';
import VoteFormScreen from './VoteFormScreen.js';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Home: HomeTabs,
  Neighborhood: NeighborhoodScreen,
  Search: SearchScreen,
  VoteForm: VoteFormScreen,
  ReportForm: ReportFormScreen,
  SignIn: SignInScreen,
  Account: AccountScreen,
  MyVotes: MyVotesScreen,
};

export default function ScreenStack() {
  const screenOptions = {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: usePalette().page },
  };
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
