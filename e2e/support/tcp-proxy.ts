import { connect, createServer, type Socket } from 'node:net';

import { listenOnFreePort } from './ports';

/** Forwards loopback connections to one server, and injects network faults into them. */
export class TcpProxy {
  /** The target's URL, with the proxy's host and port. */
  url = '';
  private isCut = false;
  private pendingStall?: { marker: string; onStalled: () => void };
  private readonly clients = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.forwardConnection(client));

  private constructor(
    private readonly targetHost: string,
    private readonly targetPort: number,
  ) {}

  /** `defaultPort` applies if `targetUrl` names no port. */
  static async start(targetUrl: string, defaultPort = 80): Promise<TcpProxy> {
    const url = new URL(targetUrl);
    const proxy = new TcpProxy(url.hostname, Number(url.port || defaultPort));
    url.host = `127.0.0.1:${await listenOnFreePort(proxy.server)}`;
    proxy.url = url.href.replace(/\/$/, '');
    return proxy;
  }

  /** Closes every connection, and each new one until `restore`. */
  cut(): void {
    this.isCut = true;
    this.clients.forEach((client) => client.destroy());
  }

  restore(): void {
    this.isCut = false;
  }

  /** Resolves when a client sends `marker`. That connection forwards the bytes before it, then stays silent. */
  stallAt(marker: string): Promise<void> {
    return new Promise((onStalled) => (this.pendingStall = { marker, onStalled }));
  }

  stop(): void {
    this.cut();
    this.server.close();
  }

  private forwardConnection(client: Socket): void {
    if (this.isCut) return void client.destroy();
    const target = connect({ host: this.targetHost, port: this.targetPort, noDelay: true });
    const closeConnection = (): void => {
      this.clients.delete(client);
      client.destroy();
      target.destroy();
    };
    const forwardChunk = (chunk: Buffer): void => {
      const stall = this.pendingStall;
      if (!stall || !chunk.includes(stall.marker)) return void target.write(chunk);
      this.pendingStall = undefined;
      client.off('data', forwardChunk);
      target.unpipe(client);
      target.write(chunk.subarray(0, chunk.indexOf(stall.marker)));
      stall.onStalled();
    };
    this.clients.add(client);
    client.on('data', forwardChunk).on('error', closeConnection).on('close', closeConnection);
    target.on('error', closeConnection).pipe(client);
  }
}
