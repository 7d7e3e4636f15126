import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

async function startPreview(): Promise<void> {
  // Skia's modules read CanvasKit when they are evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { PreviewApp } = await import('./PreviewApp');
  registerRootComponent(PreviewApp);
}

const isSignInPopup = maybeCompleteAuthSession().type === 'success';
if (!isSignInPopup) void startPreview();
