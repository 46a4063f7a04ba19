import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback way to a scratch database that can be cut, as a restart of PostgreSQL would cut it. */
export async function startDatabaseRelay(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isUp = true;

  const relay = createServer((socket) => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    cut() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    restore: () => void (isUp = true),
    close: () => relay.close(),
  };
}
