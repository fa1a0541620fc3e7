import { Linking } from 'react-native';
import { createNativeLinking } from './createNativeLinking';

const LINK_URL = 'weightjournal://weigh-in';

async function collectLinks(linking) {
  const urls = [];
  const unsubscribe = linking.subscribeToLinks((url) => urls.push(url));
  await new Promise(setImmediate);
  return { urls, unsubscribe };
}

beforeEach(() => {
  Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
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

it('keeps the launch link when the first subscriber leaves before the reply', async () => {
  const linking = createNativeLinking();
  const unsubscribe = linking.subscribeToLinks(jest.fn());
  unsubscribe();

  expect((await collectLinks(linking)).urls).toEqual([LINK_URL]);
});

it('delivers a later link that equals the launch link', async () => {
  const { urls } = await collectLinks(createNativeLinking());
  const [, emitLink] = Linking.addEventListener.mock.lastCall;

  emitLink({ url: LINK_URL });

  expect(urls).toEqual([LINK_URL, LINK_URL]);
});
