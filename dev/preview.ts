import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
// Installs the runtime that loads the split bundle below.
import 'expo';

/**
 * On the web each Skia canvas takes a WebGL context and compiles its own shaders, which takes
 * seconds without a GPU, and its sRGB pixels are tagged as Display P3. A phone has neither problem.
 */
function enableSoftwareRendering(): void {
  CanvasKit.MakeWebGLCanvasSurface = (canvas) => {
    // Reserves the element for 2D, before Skia asks it for a WebGL context.
    (canvas as HTMLCanvasElement).getContext('2d');
    return CanvasKit.MakeSWCanvasSurface(canvas);
  };
}

// Skia's web build reads the CanvasKit global at import, so the app is imported after it loads.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => '/preview/canvaskit.wasm' });
  enableSoftwareRendering();
  const { registerPreviewApp } = await import('./registerPreviewApp');
  registerPreviewApp(new URLSearchParams(location.search));
}

void startPreview();
