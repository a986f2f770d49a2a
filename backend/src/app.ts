import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Logger } from 'pino';
import { healthRoute, keyDatesRoute, tagListRoute, trendsRoute } from './api/routes.ts';
import { sendResponse } from './api/cachedResponses.ts';
import { describeError, formatIssues, UnavailableError } from './core/errors.ts';
import type { SerializedResponse } from './core/serializedResponse.ts';
import { createErrorBody } from './schemas/error.ts';
import type { Health } from './schemas/health.ts';
import type { TrendService } from './services/trendService.ts';

interface AppDependencies {
  getTrends: TrendService['getTrends'];
  getKeyDates(country: string): SerializedResponse;
  tagList: SerializedResponse;
  getHealth(): Promise<Health>;
  logger: Logger;
}

export function createApp(dependencies: AppDependencies) {
  const { getTrends, getKeyDates, tagList, getHealth, logger } = dependencies;
  const app = new OpenAPIHono<{ Bindings: HttpBindings }>({
    defaultHook(result, context) {
      if (result.success) return;
      return context.json(createErrorBody('invalid_parameter', formatIssues(result.error)), 400);
    },
  });

  app.openapi(trendsRoute, async context => {
    const { country, kind } = context.req.valid('query');
    return sendResponse(context.env, await getTrends(country, kind));
  });
  app.openapi(keyDatesRoute, context =>
    sendResponse(context.env, getKeyDates(context.req.valid('query').country)),
  );
  app.openapi(tagListRoute, context => sendResponse(context.env, tagList));
  app.openapi(healthRoute, async context => {
    const health = await getHealth();
    context.header('Cache-Control', 'no-store');
    return context.json(health, health.status === 'down' ? 503 : 200);
  });

  app.notFound(context => context.json(createErrorBody('not_found', 'No such route.'), 404));
  app.onError((error, context) => {
    if (error instanceof UnavailableError) {
      logger.warn({ path: context.req.path, reason: describeError(error) }, 'Request failed');
      return context.json(createErrorBody('unavailable', error.message), 503);
    }
    logger.error({ path: context.req.path, err: error }, 'Unhandled error');
    return context.json(createErrorBody('internal_error', 'Internal server error.'), 500);
  });
  return app;
}
