import { EPOCH_HEADER, SYNC_LIMITS } from '@leeway/protocol/sync';
import type { LoggerService, NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module.js';
import { ErrorFilter } from './common/error.filter.js';
import { acceptJsonBodies } from './common/json-body.js';
import { serveOpenApi } from './common/openapi.js';
import { validationPipe } from './common/validation.js';
import type { Config } from './config/config.js';
import { migrate } from './database/migrate.js';

const REQUEST_TIMEOUT_MS = 60_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** Brings the database up to date and starts listening. */
export async function startApp(
  config: Config,
  logger: LoggerService,
): Promise<NestFastifyApplication> {
  await migrate(config);

  const adapter = new FastifyAdapter({
    bodyLimit: SYNC_LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES,
  });
  // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Nest declares its options as a class
  const options: NestApplicationOptions = { logger, abortOnError: false, bodyParser: false };
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config),
    adapter,
    options,
  );

  app.useSecurityHeaders();
  // Any origin may call: there are no cookies, so a page has only the token that it was given.
  app.enableCors({
    origin: '*',
    methods: ['GET', 'POST', 'PUT'],
    allowedHeaders: ['authorization', 'content-type', 'x-portal-session'],
    exposedHeaders: ['date', 'retry-after', EPOCH_HEADER],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  acceptJsonBodies(app);
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ErrorFilter());
  serveOpenApi(app);

  await app.listen(config.PORT, config.HOST);
  return app;
}
