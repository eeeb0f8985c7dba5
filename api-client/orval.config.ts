import { defineConfig } from 'orval';

export default defineConfig({
  moftah: {
    input: '../server/openapi.json',
    output: {
      workspace: 'src/generated',
      target: 'moftah.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      urlEncodeParameters: true,
      override: {
        mutator: { path: '../httpClient.ts', name: 'sendRequest' },
        header: () => ['Generated from server/openapi.json by `npm run generate`. Do not edit.'],
      },
    },
  },
});
