import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The `.web` endings find the libraries' own browser builds. We write none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const pages = ['index', 'sample', 'seed', 'panel', 'cloud'].map(
  name => `${import.meta.dirname}/${name}.html`,
);

const address = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: '../design',
  cacheDir: '../.cache/vite',
  envPrefix: ['VITE_', 'EMULATOR_'],
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { input: pages },
  },
  server: address,
  preview: address,
}));
