import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const SERVER = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  css: { postcss: { plugins: [tailwind()] } },
  build: { outDir: '../dist/console', emptyOutDir: true, chunkSizeWarningLimit: 900 },
  server: { proxy: { '^/(?!console)': { target: SERVER, ws: true } } },
});
