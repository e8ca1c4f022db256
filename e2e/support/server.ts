import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const CONFIG = {
  configFile: 'dev/vite.config.mjs',
  logLevel: 'error',
} as const;

/** Builds the preview and serves it on a free loopback port. */
export async function startServer() {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'suppertide-'));
  await build({ ...CONFIG, build: { outDir } });
  const server = await preview({
    ...CONFIG,
    build: { outDir },
    preview: { port: 0 },
  });
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
