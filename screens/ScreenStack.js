import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Keyboard, Platform } from 'react-native';

import ModeratorsOnly from '../components/moderator/ModeratorsOnly.js';
import usePalette from '../hooks/display/usePalette.js';
import useReducedMotion from '../hooks/display/useReducedMotion.js';
import AccountScreen from './account/AccountScreen.js';
import DeleteAccountScreen from './account/DeleteAccountScreen.js';
import EditReportScreen from './account/EditReportScreen.js';
import MyReportsScreen from './account/MyReportsScreen.js';
import MySuggestionsScreen from './account/MySuggestionsScreen.js';
import MyVotesScreen from './account/MyVotesScreen.js';
import PolicyScreen from './account/PolicyScreen.js';
import SignInScreen from './account/SignInScreen.js';
import EventScreen from './events/EventScreen.js';
import SuggestEventScreen from './events/SuggestEventScreen.js';
import HomeTabs from './HomeTabs.js';
import * as MODERATOR_SCREENS from './moderator/index.js';
import NeighborhoodScreen from './NeighborhoodScreen.js';
import LastHalloweenScreen from './planning/LastHalloweenScreen.js';
import OurNightScreen from './planning/OurNightScreen.js';
import SearchScreen from './planning/SearchScreen.js';
import ReportFormScreen from './ReportFormScreen.js';
import SponsorScreen from './sponsors/SponsorScreen.js';
import VoteFormScreen from './VoteFormScreen.js';

const Stack = createNativeStackNavigator();

const COVERING = Platform.select({
  // Under any other kind the map is detached, and has to be created again. Under this one, a
  // covered field would keep the keyboard.
  android: { presentation: 'transparentModal', listeners: { blur: () => Keyboard.dismiss() } },
  default: { presentation: 'card' },
});

const routesOf = (screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

const SCREENS = {
  Home: HomeTabs,
  Neighborhood: NeighborhoodScreen,
  Search: SearchScreen,
  VoteForm: VoteFormScreen,
  ReportForm: ReportFormScreen,
  SignIn: SignInScreen,
  Account: AccountScreen,
  MyVotes: MyVotesScreen,
  MySuggestions: MySuggestionsScreen,
  Event: EventScreen,
  SuggestEvent: SuggestEventScreen,
  Sponsor: SponsorScreen,
  MyReports: MyReportsScreen,
  EditReport: EditReportScreen,
  DeleteAccount: DeleteAccountScreen,
  Policy: PolicyScreen,
  OurNight: OurNightScreen,
  LastHalloween: LastHalloweenScreen,
};

export default function ScreenStack() {
  const screenOptions = {
    headerShown: false,
    presentation: COVERING.presentation,
    // From iOS 26 a swipe anywhere goes back, which would take over panning a map.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: usePalette().page },
  };
  return (
    <Stack.Navigator screenOptions={screenOptions} screenListeners={COVERING.listeners}>
      {routesOf(SCREENS)}
      <Stack.Group screenLayout={({ children }) => <ModeratorsOnly>{children}</ModeratorsOnly>}>
        {routesOf(MODERATOR_SCREENS)}
      </Stack.Group>
    </Stack.Navigator>
  );
}
