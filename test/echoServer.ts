import { EchoServer } from '@/dev/api-stand-in/EchoServer';

const servers: EchoServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));

/** Starts a stand-in for the socket that stops after the test. */
export async function startEchoServer(): Promise<EchoServer> {
  const server = await EchoServer.start();
  servers.push(server);
  return server;
}
