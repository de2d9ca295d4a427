import type { RouteModule } from '../http/types';

export const healthRoutes: RouteModule = async (server, { storage }) => {
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await storage.checkConnection();
    return { status: 'ok' };
  });
};
