import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';

export type RouteModule = FastifyPluginAsyncZod<Dependencies>;
