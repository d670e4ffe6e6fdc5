import { startAppServer } from '@kikicho/dev/server/app-server';

export default async function setUpServer() {
  const { urls, close } = await startAppServer();
  process.env.APP_SERVER_URLS = JSON.stringify(urls);
  return close;
}
