import { Client, escapeIdentifier } from 'pg';

export async function withDatabase<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} refused the connection (${error.message}). Start it, or correct its URL.`,
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl: string, { shouldDropExisting = false } = {}) {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  const identifier = escapeIdentifier(databaseName);
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    if (shouldDropExisting) await client.query(`DROP DATABASE IF EXISTS ${identifier} (FORCE)`);
    const existing = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (existing.rowCount === 0) await client.query(`CREATE DATABASE ${identifier}`);
  });
}
