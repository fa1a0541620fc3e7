import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
await Promise.all([...document.fonts].map((font) => font.load()));
const { startPreview } = await import('./startPreview');
await startPreview();
