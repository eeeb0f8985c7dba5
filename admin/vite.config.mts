import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The Content-Security-Policy allows fonts from files only, not from data URLs.
  build: { assetsInlineLimit: 0 },
  server: { proxy: { '/admin': apiUrl, '/media': apiUrl } },
});
