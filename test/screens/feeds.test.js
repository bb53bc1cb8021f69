import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { dataOf, openFeed, updateFeed } from '../../stores/feeds/feedStore.js';
import { detailFeed } from '../../stores/feeds/publicFeeds.js';
import { server } from './support/fakeServer.js';
import { renderApp, settle } from './support/renderApp.js';

test('boards that arrive during a slow download of the recaps do not start another', async () => {
  await renderApp();
  const sendBoard = () =>
    settle(() =>
      server.set('boards/current', { ...server.contents['boards/current'], recapsVersion: 'new' }),
    );
  let fail;
  server.fetchBundle.mockClear().mockReturnValueOnce(new Promise((_, reject) => (fail = reject)));
  await sendBoard();
  await sendBoard();
  expect(server.fetchBundle.mock.calls).toEqual([['recaps']]);

  await settle(() => fail(new Error('No signal')));
  server.fetchBundle.mockResolvedValueOnce({ version: 'new', entries: [] });
  await sendBoard();
  await sendBoard();
  expect(server.fetchBundle).toHaveBeenCalledTimes(2);
});

test('the phone keeps the last twenty details, and any that is still open', async () => {
  await renderApp();
  const details = range(22).map((n) => detailFeed({ season: 2000, neighborhoodId: n }));
  await settle(() => {
    details.forEach((feed, n) => updateFeed(feed, { data: { n }, asOf: n }));
  });
  const close = openFeed({ ...details[0], watch: () => () => {} });

  await waitFor(() => expect(dataOf(details[1])).toBeUndefined());
  expect(details.filter(dataOf)).toEqual(details.toSpliced(1, 1));
  close();
});
