import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
// Installs the runtime that loads the split bundle below.
import 'expo';

// Skia's web build reads the CanvasKit global at import, so the app is imported after it loads.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => '/preview/canvaskit.wasm' });
  const { registerPreviewApp } = await import('./registerPreviewApp');
  registerPreviewApp(new URLSearchParams(location.search));
}

void startPreview();
