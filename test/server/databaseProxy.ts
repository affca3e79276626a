import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to the test database, so that one test can cause an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let mode: 'up' | 'down' | 'unresponsive' = 'up';

  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    if (mode === 'down') socket.destroy();
    if (mode === 'up') pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setMode(newMode: typeof mode) {
    mode = newMode;
    sockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    setMode('down');
    server.close();
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((server.address() as AddressInfo).port));
  return { url: url.href, setMode };
}
