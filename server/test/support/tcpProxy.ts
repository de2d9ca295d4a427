import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

/** `disconnected` closes every connection. `unresponsive` keeps them open and drops all data. */
export const OUTAGE_MODES = ['disconnected', 'unresponsive'] as const;

type ProxyMode = 'forwarding' | (typeof OUTAGE_MODES)[number];

/** Starts a loopback proxy to `targetUrl`, and returns the same URL with the proxy's address. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const clientSockets: Socket[] = [];
  let mode: ProxyMode = 'forwarding';

  function forwardData(source: Socket, destination: Socket) {
    source.on('data', (data) => mode === 'forwarding' && destination.write(data));
    source.on('close', () => destination.destroy());
    source.on('error', noop);
  }

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === 'disconnected') {
      clientSockets.forEach((socket) => socket.destroy());
    }
  }

  const proxy = createServer((clientSocket) => {
    if (mode === 'disconnected') {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(target);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
    clientSockets.push(clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    setMode('disconnected');
    proxy.close();
  });

  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return { url: url.href, setMode };
}
