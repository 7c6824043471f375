import { Module } from '@nestjs/common';
import type { DynamicModule } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from './auth/auth.module.js';
import type { Config } from './config/config.js';
import { ConfigModule } from './config/config.module.js';
import { databaseOptions } from './database/data-source.js';
import { HealthModule } from './health/health.module.js';
import { PortalModule } from './portal/portal.module.js';
import { SyncModule } from './sync/sync.module.js';

@Module({ imports: [HealthModule, AuthModule, SyncModule, PortalModule] })
export class AppModule {
  static forRoot(config: Config): DynamicModule {
    return {
      module: AppModule,
      imports: [
        ConfigModule.forRoot(config),
        TypeOrmModule.forRoot(databaseOptions(config)),
        ThrottlerModule.forRoot({
          throttlers: [{ ttl: minutes(1), limit: config.SIGN_INS_PER_MINUTE }],
          errorMessage: 'Too many requests from this network. Try again in a minute.',
        }),
      ],
    };
  }
}
