import { act, fireEvent, screen } from '@testing-library/react-native';
import { BROKEN_IMAGE_URI } from '../dev/fakes/createFakePhotoLibrary';

type Name = string | RegExp;

/**
 * Runs `action`, then every promise and render that follows from it. SQLite and the fakes resolve
 * as microtasks, so one turn of the event loop is enough. WebCrypto, timers and a rollback
 * take longer, and need `findBy`.
 */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    action();
    await new Promise(setImmediate);
  });
}

export function waitForIdle() {
  return runAndSettle(() => undefined);
}

/**
 * Activates a Pressable as a screen reader does, which avoids userEvent's 130 ms press duration.
 * Repeated taps arrive before React renders again.
 */
export async function pressElement(element, { tapCount = 1 } = {}) {
  expect(element).toBeEnabled();
  await runAndSettle(() => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
      element.props.onClick({ nativeEvent: {} });
    }
  });
}

/** Presses the named buttons, one after another. */
export async function pressButtons(...names: Name[]) {
  for (const name of names) {
    await pressElement(screen.getByRole('button', { name }));
  }
}

export function pressControl(role: 'checkbox' | 'radio' | 'switch' | 'tab', name: Name) {
  return pressElement(screen.getByRole(role, { name }));
}

/** Selects a tab, then presses the named buttons. */
export async function openTab(tabName: string, ...buttonNames: Name[]) {
  await pressControl('tab', tabName);
  await pressButtons(...buttonNames);
}

/** Replaces the text of the labeled input. */
export async function enterText(label: Name, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

/** Jest loads no images, so this sends each library photo its `load` or `error` event. */
export async function loadImages() {
  const images = screen.queryAllByTestId(/^photo-/, { includeHiddenElements: true });
  await runAndSettle(() =>
    images.forEach(({ props }) =>
      props.source.uri === BROKEN_IMAGE_URI ? props.onError() : props.onLoad?.(),
    ),
  );
}
