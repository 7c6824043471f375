import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module.js';
import { EpochService } from './epoch.service.js';
import { KeysController } from './keys.controller.js';
import { KeysService } from './keys.service.js';
import { RowsController } from './rows.controller.js';
import { RowsService } from './rows.service.js';
import { SyncEpoch } from './sync-epoch.entity.js';
import { SyncKey } from './sync-key.entity.js';

@Module({
  imports: [AuthModule, TypeOrmModule.forFeature([SyncKey, SyncEpoch])],
  controllers: [RowsController, KeysController],
  providers: [RowsService, KeysService, EpochService],
})
export class SyncModule {}
