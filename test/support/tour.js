import { suggestEvent } from '../../functions/index.js';
import {
  answers,
  ASHWOOD,
  ballot,
  BIRCHWOOD,
  CEDAR_HILL,
  geoJsonOf,
  newEvent,
  newSponsor,
  square,
} from './fixtures.js';
import { call } from './handlers.js';
import { addListings, createUser, createWorld } from './world.js';

const LONG_NAME = 'Ashwood-Lincoln Park and the Old Whittle Springs Historic District';

/** A county with something to show on every screen, and the moderator who takes the tour. */
export async function stageTour(phase, { neighborhoods = [], events = [], sponsors = [] } = {}) {
  const world = await createWorld(phase, [
    { ...ASHWOOD, name: LONG_NAME },
    BIRCHWOOD,
    CEDAR_HILL,
    ...neighborhoods,
  ]);
  const user = await createUser('moderator');
  const [mine, tags] = [{ userId: user.uid }, ['tealPumpkins', 'wellLit']];
  await world.addVotes(
    ballot(5, { ...mine, tags }),
    ballot(4, { tags }),
    ballot(3, { neighborhoodId: BIRCHWOOD.id }),
  );
  await world.addReports(answers(4, { season: world.season.year - 1, age: 500_000 }));
  if (phase === 'live') {
    await world.addReports(
      answers(5, { ...mine, supply: 'low', note: 'Bowls are getting empty.' }),
      answers(2, { age: 50 }),
    );
  }
  const contacts = {
    phone: '+18655550142',
    website: 'https://example.com/',
    location: { lat: 35.99, lng: -83.97 },
  };
  await addListings({
    events: [newEvent({ sponsored: true }), ...events],
    sponsors: [newSponsor(contacts), ...sponsors],
  });
  await call(suggestEvent, user, newEvent({ title: 'Hayride' }));
  return user;
}

/**
 * Goes through every screen. `enter(control, name)` makes the tap that leads to one. Once its
 * landmark text is there, the tour awaits `visit(name)`.
 */
export function tourGuide(phone, user, { enter = (control) => phone.press(control), visit }) {
  async function arrive(name, control, landmark) {
    if (control) await enter(control, name);
    await phone.text(landmark).first().waitFor();
    await visit?.(name);
  }

  async function stop(name, taps, landmark) {
    await phone.tap(...taps.slice(0, -1));
    await arrive(name, taps.length > 0 && phone.button(taps.at(-1)), landmark);
  }

  const stopAtTab = (name, landmark) => arrive(`${name} tab`, phone.role('tab', name), landmark);

  async function asParent() {
    await stop('welcome', [], 'Welcome');
    await stop('location', [/18 or older/], 'Start the map');
    await stop('map', ['Not now'], 'Running low');
    await stop('search', ['Search'], 'Cedar Hill');
    await stop('detail', [/Ashwood.*confidence/i], 'Latest reports');
    await stop('sign-in', ['Report now'], 'Forgot');
    await stop('sign-up', [/^New here/, 'Create account'], 'Please accept');
    await stop('policy', ['Read the terms'], 'Moderation');
    await phone.tap('Back', 'I already have an account');
    await phone.signInByForm(user);
    await stop('report form with errors', ['Send report'], 'Please rate the candy');
    await stop(
      'dialog',
      ['Close', 'Save to Our night', /^Flag or block.*5\d min/],
      'Something wrong',
    );
    await stop('our night', ['Cancel', 'Back', 'Back', 'Our night'], 'Share the plan');
    await phone.tap('Back');
    await stopAtTab('Rankings', 'Cedar Hill');
    await stopAtTab('Sponsors', 'Hot cider');
    await stopAtTab('Events', 'Featured');
    await stop('event', [/^Pumpkin/], 'Bring a wagon');
    await stop('suggest', ['Back', 'Suggest an event'], 'public venue');
    await stop('place', ['Set the pin'], 'Where is it');
    await phone.tap('Back', 'Close');
    await phone.tab('Map');
    await stop('sponsor', [/^Sponsored/], 'Hot cider');
    await stop('account', ['Back', 'Account'], 'Moderator tools');
    await stop('my suggestions', ['My suggestions'], 'Hayride');
    await stop('my reports', ['Back', 'My reports'], 'min left');
    await stop('edit report', ['Edit'], 'Save changes');
    await stop('delete account', ['Close', 'Back', 'Delete account'], 'Everything');
  }

  async function asModerator() {
    await stop('moderator home', ['Back', 'Moderator tools'], 'to verify');
    await stop('report feed', ['Reports'], 'Bowls');
    await stop('event queue', ['Back', 'Events'], 'Hayride');
    await stop('review event', [/^Hayride/], 'Decline');
    await stop('sponsor list', ['Close', 'Back', 'Sponsors'], 'Showing');
    await stop('edit sponsor', [/^Cauldron/], 'Preview');
    await stop('season', ['Close', 'Back', 'Season'], 'rain date');
    await stop('suspensions', ['Back', 'Suspensions'], 'Nobody');
    await stop('moderators', ['Back', 'Moderators'], user.email);
    await stop('neighborhoods', ['Back', 'Neighborhoods'], 'Cedar Hill');
    await stop('edit neighborhood', [/^Ashwood/], 'On the map');
    await stop('draw', ['Draw again'], 'Hold a corner');
    await stop('import', ['Back', 'Back', 'Import'], 'paste');
    await phone.chooseFile(
      'Choose a file',
      geoJsonOf(BIRCHWOOD, { name: 'Maryville', polygon: square(0, -0.2) }),
    );
    await stop('import preview', [], '1 new');
  }

  return {
    live: () => asParent().then(asModerator),

    async voting() {
      await stop('map in October', [], 'by votes');
      await stop('detail in October', [/Best in view/], 'Edit my vote');
      await stop('vote form', ['Edit my vote'], 'Great for all ages');
      await stop('my votes', ['Close', 'Back', 'Account', 'My votes'], 'Participation 5');
    },

    async before() {
      await stop('map out of season', [], 'Best of Halloween');
      await stop('last Halloween', [/Best of Halloween/], 'Rated');
      await stop('detail out of season', [/^Ashwood.*Rated/], 'Good to know');
    },
  };
}
