import { readFile } from 'node:fs/promises';
import { startStandaloneReader } from '../label/standalone-reader';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read-label -- FILE…');
  process.exit(2);
}

const reader = await startStandaloneReader();
for (const file of files) {
  try {
    const photo = await readFile(file);
    const startTime = performance.now();
    const { outcome, reading } = await reader.readFrontLabel(photo);
    const ms = Math.round(performance.now() - startTime);
    console.log(JSON.stringify({ file, ms, outcome, ...reading }));
  } catch (error) {
    console.log(JSON.stringify({ file, error: String(error) }));
    process.exitCode = 1;
  }
}
await reader.close();
