import { EPOCH_HEADER } from '@leeway/protocol/sync';
import { Injectable } from '@nestjs/common';
import type { CallHandler, ExecutionContext, NestInterceptor } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Observable } from 'rxjs';
import { EpochService } from './epoch.service.js';

/** Sets the header before the handler runs, so that its refusals carry the epoch too. */
@Injectable()
export class EpochInterceptor implements NestInterceptor {
  constructor(private readonly epoch: EpochService) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    reply.header(EPOCH_HEADER, await this.epoch.current());
    return next.handle();
  }
}
