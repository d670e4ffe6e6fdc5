import { randomUUID } from 'node:crypto';
import { getJapanDate } from '@kikicho/domain';
import { loadStarterCatalog } from '../catalog/starter-catalog';
import { startLabelReader } from './start-label-reader';

/** Starts the reader on the starter catalog, for use without a database. */
export async function startStandaloneReader() {
  const [reader, { brands, sake }] = await Promise.all([startLabelReader(), loadStarterCatalog()]);
  reader.setCatalog({ brands, sake: sake.map((facts) => ({ ...facts, id: randomUUID() })) });
  return {
    readFrontLabel: (photo: Uint8Array) =>
      reader.readLabel({ photo, side: 'front', today: getJapanDate(new Date()) }),
    close: () => reader.close(),
  };
}
