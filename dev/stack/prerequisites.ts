import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

const DEFAULT_REDIS_PORT = 6379;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export function requireGo(): void {
  if (spawnSync('go', ['version']).status !== 0) {
    throw new Error('Go is not on PATH. Install Go 1.26 or later.');
  }
}

export async function requireRedis(redisUrl: string): Promise<void> {
  const { hostname, port, host } = new URL(redisUrl);
  if (!(await isListening(hostname, Number(port || DEFAULT_REDIS_PORT)))) {
    throw new Error(`Redis does not answer at ${host}. Start it, or set REDIS_URL.`);
  }
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening('localhost', port)) {
      throw new Error(`Port ${port} is in use. Stop the program that listens on it.`);
    }
  }
}
