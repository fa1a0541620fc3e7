import renderToCanvas from 'html2canvas-pro';
import type { Bytes, FileContent, PickedFile } from '../../src/services/FileStore';
import type { PixelSize } from '../../src/services/ViewCapture';

/** react-native-web's host instances are DOM elements. */
function toElement(view: unknown): HTMLElement {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError(`view must be an HTMLElement, got ${typeof view}`);
  }
  return view;
}

/** Leaves the focus in an input that the new screen has focused itself. */
export function focusElement(view: unknown): void {
  // The MutationObserver in makeHiddenScreensInert must run first.
  queueMicrotask(() => {
    if (!document.activeElement?.matches(':is(input, textarea):not([inert] *)')) {
      toElement(view).focus({ preventScroll: true });
    }
  });
}

export async function captureElement(view: unknown, size: PixelSize): Promise<Bytes> {
  const element = toElement(view);
  const rendering = await renderToCanvas(element, {
    scale: size.width / element.offsetWidth,
    logging: false,
    // A native capture ignores the transforms of ancestors, so the clone is moved out of them.
    onclone: ({ body }, clone) => {
      const width = `${element.offsetWidth}px`;
      Object.assign(clone.style, { position: 'absolute', top: 0, left: 0, width });
      body.append(clone);
      // html2canvas draws a CSS background at half the resolution of the hidden <img> above it.
      clone.querySelectorAll('img').forEach(({ style }) => {
        Object.assign(style, { opacity: 1, objectFit: 'cover', zIndex: 0 });
      });
    },
  });

  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(rendering, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

export function pickBrowserFile(): Promise<PickedFile | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file && {
          name: file.name,
          sizeBytes: file.size,
          readBytes: async (maxByteCount) =>
            new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
        },
      );
    };
    input.click();
  });
}

export function downloadFile({ name, mimeType, bytes }: FileContent): void {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
