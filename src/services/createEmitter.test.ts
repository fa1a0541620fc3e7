import { createBufferedEmitter } from './createEmitter';

it('keeps a buffered emitter’s listener when the one that it replaced unsubscribes', () => {
  const emitter = createBufferedEmitter();
  const removePreviousListener = emitter.addListener(jest.fn());
  const listener = jest.fn();
  emitter.addListener(listener);

  removePreviousListener();
  emitter.emitEvent('value');

  expect(listener).toHaveBeenCalledWith('value');
});
