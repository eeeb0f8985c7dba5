/** Fails if `npm run generate` changes server/openapi.json or the client generated from it. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const GENERATED_DIRECTORY = 'api-client/src/generated';

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(GENERATED_DIRECTORY).map(
    (fileName) => `${GENERATED_DIRECTORY}/${fileName}`,
  );
  return ['server/openapi.json', ...clientPaths].map((path) => readFileSync(path, 'utf8')).join();
}

const previousContent = readGeneratedFiles();
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] });
if (readGeneratedFiles() !== previousContent) {
  console.error(
    `server/openapi.json or ${GENERATED_DIRECTORY} was out of date. Commit the regenerated files.`,
  );
  process.exit(1);
}
