import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { cancelClicksAfterDrags } from './cancelClicksAfterDrags';
import { prefetchAssets } from './prefetchAssets';

cancelClicksAfterDrags();
// Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), prefetchAssets()]);
await Promise.all([...document.fonts].map((font) => font.load()));
const { startPreview } = await import('./startPreview');
await startPreview();
