import { once } from "node:events";
import { connect, createServer, type AddressInfo } from "node:net";

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Starts a TCP proxy to the PostgreSQL server of `databaseUrl`, which can drop its connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  let faultText: string | null = null;

  const server = createServer((clientSocket) => {
    const serverSocket = connect(Number(port || DEFAULT_POSTGRESQL_PORT), hostname);
    const dropConnection = () => {
      clientSocket.destroy();
      serverSocket.destroy();
    };
    for (const socket of [clientSocket, serverSocket]) {
      socket.on("error", dropConnection).on("close", dropConnection);
    }
    clientSocket.on("data", (data) => {
      if (faultText !== null && data.includes(faultText)) {
        dropConnection();
      } else {
        serverSocket.write(data);
      }
    });
    serverSocket.pipe(clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    /** Drops each connection that sends `text`, before PostgreSQL receives it. "" matches any data. */
    dropConnectionsOn: (text: string) => {
      faultText = text;
    },
    reset: () => {
      faultText = null;
    },
    close: () => once(server.close(), "close"),
  };
}
