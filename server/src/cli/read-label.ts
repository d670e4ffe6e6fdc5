import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getJapanDate } from '@kikicho/domain';
import { loadStarterCatalog } from '../catalog/starter-catalog';
import { startLabelReader } from '../label/start-label-reader';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s read-label -- FILE…');
  process.exit(2);
}

const [reader, { brands, sake }] = await Promise.all([startLabelReader(), loadStarterCatalog()]);
reader.setCatalog({ brands, sake: sake.map((facts) => ({ ...facts, id: randomUUID() })) });
const today = getJapanDate(new Date());

for (const file of files) {
  try {
    const photo = await readFile(file);
    const startTime = performance.now();
    const { outcome, reading } = await reader.readLabel({ photo, side: 'front', today });
    const ms = Math.round(performance.now() - startTime);
    console.log(JSON.stringify({ file, ms, outcome, ...reading }));
  } catch (error) {
    console.log(JSON.stringify({ file, error: String(error) }));
    process.exitCode = 1;
  }
}
await reader.close();
