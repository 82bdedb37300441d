declare const stopScratchServer: () => Promise<void>;

export default function stopServer() {
  return stopScratchServer();
}
