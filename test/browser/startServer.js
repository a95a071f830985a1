import { startDevServer } from '../../scripts/lib/browser';

export default async function startServer() {
  globalThis.devServer = await startDevServer();
  process.env.SIMULATOR_URL = globalThis.devServer.url;
}
