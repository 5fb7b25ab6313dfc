import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createPreviewAdapters } from './adapters';
import { createPreviewHttpClient } from './adapters/network';
import { loadFonts } from './loadFonts';
import { FRAME_INSETS, Workbench } from './workbench/Workbench';

const wideWindowQuery = window.matchMedia('(width > 700px)');
wideWindowQuery.addEventListener('change', () => window.location.reload());

async function renderPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  await loadFonts();
  if (wideWindowQuery.matches) {
    root.render(<Workbench />);
    return;
  }

  const app = (
    <App adapters={await createPreviewAdapters()} httpClient={createPreviewHttpClient()} />
  );
  const isFramed = new URLSearchParams(window.location.search).has('framed');
  root.render(
    <SafeAreaProvider>
      {isFramed ? <SafeAreaInsetsContext value={FRAME_INSETS}>{app}</SafeAreaInsetsContext> : app}
    </SafeAreaProvider>,
  );
}

renderPreview();
