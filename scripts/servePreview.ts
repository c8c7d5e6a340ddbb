import path from 'node:path';
import { build, preview } from 'vite';

const configFile = 'dev/vite.config.mts';

/** Builds the preview for production into a folder, and serves it at PORT or any free local port. */
export async function servePreview(folder: string) {
  const options = {
    configFile,
    logLevel: 'error',
    build: { outDir: path.resolve(folder) },
  } as const;
  await build(options);
  const server = await preview({
    ...options,
    preview: { port: Number(process.env.PORT ?? 0) },
  });
  return {
    baseURL: server.resolvedUrls!.local[0]!,
    close: () => server.close(),
  };
}
