import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // Relative URLs also work when the server's PUBLIC_URL has a path.
  base: './',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
});
