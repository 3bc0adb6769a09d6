import { z } from 'zod';

import { getConfig, type ServerConfig } from '@/api/generated';
import type { ServiceContext } from '@/services/serviceContext';
import { useConnectionStore } from '@/store/connectionStore';

const CONFIG_FORMAT = {
  key: 'config',
  version: 1,
  schema: z.object({
    isPushEnabled: z.boolean(),
    locationCheckTimeoutSeconds: z.number(),
    streetTiles: z
      .object({
        minZoom: z.number(),
        maxZoom: z.number(),
        west: z.number(),
        south: z.number(),
        east: z.number(),
        north: z.number(),
      })
      .nullable(),
  }) satisfies z.ZodType<ServerConfig>,
};

/** Keeps the server's settings in the connection store, and on disk for an offline launch. */
export function startConfigSync({ client, lifecycle, storage }: ServiceContext): void {
  const storedConfig = storage.defineValue(CONFIG_FORMAT);

  lifecycle.on('restore', async () => {
    useConnectionStore.setState({ config: await storedConfig.read() });
  });

  lifecycle.on('refetch', async () => {
    const { data: config } = await getConfig({ client });
    if (JSON.stringify(config) === JSON.stringify(useConnectionStore.getState().config)) return;
    useConnectionStore.setState({ config });
    await storedConfig.write(config);
  });
}
