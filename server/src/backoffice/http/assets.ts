import { readFile } from 'node:fs/promises';
import type { FastifyPluginAsync } from 'fastify';

const CONTENT_TYPE_BY_FILE_NAME = {
  'base.css': 'text/css; charset=utf-8',
  'forms.css': 'text/css; charset=utf-8',
  'lists.css': 'text/css; charset=utf-8',
  'mark.svg': 'image/svg+xml',
};

export const assetRoutes: FastifyPluginAsync = async (app) => {
  for (const [fileName, contentType] of Object.entries(CONTENT_TYPE_BY_FILE_NAME)) {
    const content = await readFile(new URL(`../assets/${fileName}`, import.meta.url));
    app.get(`/assets/${fileName}`, (_request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=300').send(content),
    );
  }
};
