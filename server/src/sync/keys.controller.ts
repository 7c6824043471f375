import { wrappedKeySchema } from '@leeway/protocol/sync';
import type { WrappedKey } from '@leeway/protocol/sync';
import {
  Body,
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Put,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOkResponse } from '@nestjs/swagger';
import type { Token } from '../auth/token.entity.js';
import { Caller, TokenGuard } from '../auth/token.guard.js';
import { EpochInterceptor } from './epoch.interceptor.js';
import { KeysService } from './keys.service.js';

@Controller('sync/key')
@UseGuards(TokenGuard)
@UseInterceptors(EpochInterceptor)
@ApiBearerAuth()
export class KeysController {
  constructor(private readonly keys: KeysService) {}

  @Get()
  @Header('cache-control', 'no-store')
  @ApiOkResponse({ standardSchema: wrappedKeySchema })
  read(@Caller() { userId }: Token): Promise<WrappedKey> {
    return this.keys.read(userId);
  }

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  store(
    @Caller() { userId }: Token,
    @Body({ schema: wrappedKeySchema }) key: WrappedKey,
  ): Promise<void> {
    return this.keys.store(userId, key);
  }
}
