import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: {
    // The Content-Security-Policy allows fonts from files only, not from data URLs.
    assetsInlineLimit: 0,
    // One chunk keeps an open tab working after a deployment has replaced the assets.
    chunkSizeWarningLimit: 1_200,
  },
  server: { proxy: { '/admin': apiUrl, '/media': apiUrl } },
});
