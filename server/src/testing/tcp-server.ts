// A TCP server on loopback for one test, which stands in for a peer that fails.
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export async function startTcpServer(handleConnection: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => socket.destroy()));
    handleConnection(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    server.close();
    dropConnections();
  });
  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, dropConnections };
}
