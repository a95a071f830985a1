export default function stopServer() {
  return globalThis.stopDevServer();
}
