import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { onTestFinished } from "vitest";

/** Terminates this role's connections to the current database, except the one that `sql` uses. */
export async function terminateConnections({ sql }) {
  // Signalling another role's backend, such as autovacuum, would need a superuser.
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`;
}

/** Starts a TCP proxy to the database of `testServer`. During an outage it resets every socket. */
export async function startDatabaseProxy(testServer) {
  const { path, host, port } = testServer.sql.options;
  const clientSockets = new Set();
  let isOutage = false;

  const proxy = createServer((clientSocket) => {
    if (isOutage) return clientSocket.resetAndDestroy();
    clientSockets.add(clientSocket);
    const databaseSocket = path ? connect(path) : connect(port[0], host[0]);
    pipeline(clientSocket, databaseSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());

  const url = new URL(testServer.runtime.settings.DATABASE_URL);
  url.hostname = "127.0.0.1";
  url.port = proxy.address().port;
  return {
    url: url.href,
    startOutage() {
      isOutage = true;
      for (const clientSocket of clientSockets) clientSocket.resetAndDestroy();
    },
    endOutage() {
      isOutage = false;
    },
  };
}
