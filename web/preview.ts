import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InlineConfig, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { forward } from './forwarder/forward';
import { LOOPBACK, refuseStrangers } from './forwarder/guard';
import { SUGGESTION_PATH, type Suggestion } from './suggestion';
import { viteConfig } from './viteConfig';

export interface PreviewOptions {
  /** By default any free port. */
  port?: number;
  /** Moves on to the next free port instead of failing. */
  portMayChange?: boolean;
  /** Runs Vite's dev server instead of serving a production build. */
  watch?: boolean;
  suggestion?: Suggestion;
}

export interface Preview {
  /** With no slash at the end. */
  url: string;
  close(): Promise<void>;
}

/** A folder of this process's own, so that several runs can share a checkout. */
function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'backup-monitor-preview-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

let built: Promise<InlineConfig> | undefined;

async function buildSite(): Promise<InlineConfig> {
  const { build } = await import('vite');
  const config = await viteConfig('production', temporaryFolder());
  await build(config);
  return config;
}

function routes(suggestion?: Suggestion): Plugin {
  const install = ({ middlewares }: PreviewServer | ViteDevServer): void => {
    middlewares.use(refuseStrangers);
    middlewares.use(forward);
    middlewares.use(SUGGESTION_PATH, (_request, response) =>
      response.end(JSON.stringify(suggestion ?? null)),
    );
  };
  return {
    name: 'preview-routes',
    configureServer: install,
    configurePreviewServer: install,
  };
}

/** Serves the app on loopback. A process builds once, however many it starts. */
export async function startPreview({
  port = 0,
  portMayChange = false,
  watch = false,
  suggestion,
}: PreviewOptions = {}): Promise<Preview> {
  const vite = await import('vite');
  const base = await (watch
    ? viteConfig('development', temporaryFolder())
    : (built ??= buildSite()));
  const listener = {
    host: LOOPBACK,
    port,
    strictPort: !portMayChange,
    cors: false,
  };
  const config: InlineConfig = {
    ...base,
    plugins: [routes(suggestion), base.plugins],
    server: listener,
    preview: listener,
  };
  const server = watch
    ? await (await vite.createServer(config)).listen()
    : await vite.preview(config);
  return {
    url: new URL(server.resolvedUrls?.local[0] ?? '').origin,
    close: () => server.close(),
  };
}
