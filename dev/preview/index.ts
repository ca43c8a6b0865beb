import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';

import './preview.css';

const MIN_DESK_WIDTH_PX = 760;

function showPhoneFrame(root: HTMLElement): void {
  root.className = 'desk';
  root.innerHTML =
    '<iframe title="Phone" src="/?phone"></iframe><div id="panel"></div>';
}

// Skia's components read CanvasKit when they are imported, so the app is imported afterwards.
async function showApp(root: HTMLElement): Promise<void> {
  await LoadSkiaWeb({
    locateFile: () =>
      new URL('canvaskit-wasm/bin/full/canvaskit.wasm', import.meta.url).href,
  });
  const {mountApp} = await import('./mountApp');
  await mountApp(root);
}

const rootElement = document.getElementById('root')!;
if (location.search === '?phone' || window.innerWidth < MIN_DESK_WIDTH_PX) {
  void showApp(rootElement);
} else {
  showPhoneFrame(rootElement);
}
