// Fails if a production bundle holds code that only development, tests or benchmarks need.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const readJson = (file) => JSON.parse(readFileSync(`dist/${file}`, 'utf8'));
const { fileMetadata } = readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert(sources.includes('/App.tsx'), `The ${platform} bundle's source map lacks the app.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
    [],
  );
  console.log(`The ${platform} bundle holds ${sources.length} modules, all for production.`);
}
