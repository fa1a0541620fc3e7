import { Linking } from 'react-native';
import { createNativeLinking } from './createNativeLinking';

const LINK_URL = 'weightjournal://weigh-in';

async function collectLinks(linking) {
  const urls = [];
  const unsubscribe = linking.subscribeToLinks((url) => urls.push(url));
  await new Promise(setImmediate);
  return { urls, unsubscribe };
}

function emitLinkEvent() {
  Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: LINK_URL }));
}

beforeEach(() => {
  jest.clearAllMocks();
  Linking.getInitialURL.mockResolvedValue(LINK_URL);
});

it('delivers the launch link', async () => {
  expect((await collectLinks(createNativeLinking())).urls).toEqual([LINK_URL]);
});

it('delivers nothing for a launch without a link', async () => {
  Linking.getInitialURL.mockResolvedValue(null);

  expect((await collectLinks(createNativeLinking())).urls).toEqual([]);
});

it('does not repeat the launch link for a later subscriber', async () => {
  const linking = createNativeLinking();
  (await collectLinks(linking)).unsubscribe();

  expect((await collectLinks(linking)).urls).toEqual([]);
});

it('delivers a link that arrived before the subscription', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const linking = createNativeLinking();

  emitLinkEvent();

  expect((await collectLinks(linking)).urls).toEqual([LINK_URL]);
});

it('delivers a later link that equals the launch link', async () => {
  const { urls } = await collectLinks(createNativeLinking());

  emitLinkEvent();

  expect(urls).toEqual([LINK_URL, LINK_URL]);
});
