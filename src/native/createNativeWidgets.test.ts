import { NativeModules } from 'react-native';

const writeSnapshot = jest.fn();

function loadWidgets() {
  // The spec looks the native module up when it is first imported.
  NativeModules.NativeWidgets = { writeSnapshot };
  return require('./createNativeWidgets').createNativeWidgets();
}

it('passes the snapshot as JSON without undefined members', async () => {
  await loadWidgets().writeSnapshot({ timeline: [{ startDay: 20826, weight: undefined }] });

  expect(writeSnapshot).toHaveBeenCalledWith('{"timeline":[{"startDay":20826}]}');
});

it('rejects when the native write fails', async () => {
  writeSnapshot.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(loadWidgets().writeSnapshot({ timeline: [] })).rejects.toThrow('No space left');
});
