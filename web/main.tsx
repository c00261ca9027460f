import { createRoot } from 'react-dom/client';
import App from '../App';
import { http } from '../src/api/http';
import { device } from '../src/device/index.web';
import type { Device } from '../src/device/types';
import { createCore } from '../src/monitor/core';
import { forwardingAdapter } from './forwarder/adapter';
import { keepRowsInOrder } from './rowOrder';
import { SUGGESTION_PATH, type Suggestion } from './suggestion';

declare global {
  interface Window {
    /** Parts of the device that a benchmark replaces. */
    previewDevice?: Partial<Device>;
  }
}

async function start(root: HTMLElement): Promise<void> {
  http.defaults.adapter = forwardingAdapter(window.location.origin);
  const [suggestion] = await Promise.all([
    fetch(SUGGESTION_PATH).then((response): Promise<Suggestion | null> =>
      response.json(),
    ),
    // A phone has its fonts before the first frame.
    ...[...document.fonts].map(font => font.load()),
  ]);
  keepRowsInOrder(root);
  createRoot(root).render(
    <App
      core={createCore({ ...device, ...window.previewDevice })}
      suggestion={suggestion ?? undefined}
    />,
  );
}

void start(document.getElementById('root') as HTMLElement);
