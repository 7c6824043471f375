import { ERROR_STATUS, errorBodySchema } from '@leeway/protocol/errors';
import type { ErrorBody, ErrorCode } from '@leeway/protocol/errors';
import { Catch, HttpException, Logger } from '@nestjs/common';
import type { ArgumentsHost, ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Refusal } from './refusal.js';

const FRAMEWORK_CODES: ErrorCode[] = ['not_found', 'too_large', 'too_many_requests'];

/** Gives every failure one shape, and logs it without the request's headers, query or body. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Requests');

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const exception = error instanceof HttpException ? error : this.conceal(error);
    const status = exception.getStatus();
    const body = bodyOf(exception);

    const { method, routeOptions } = reply.request;
    this.logger.warn(`${method} ${routeOptions.url ?? '(no route)'} ${status} ${body.code}`);

    if (exception instanceof Refusal && exception.retryAfterSeconds !== undefined) {
      reply.header('retry-after', exception.retryAfterSeconds);
    }
    reply.status(status).send(body);
  }

  private conceal(error: unknown): Refusal {
    // The stack alone: a failed query carries its parameters as properties.
    this.logger.error(error instanceof Error ? error.stack : 'Unknown failure');
    return new Refusal('server_error', 'The server could not finish this. Try again later.');
  }
}

function bodyOf(exception: HttpException): ErrorBody {
  const own = errorBodySchema.safeParse(exception.getResponse());
  return own.data ?? { code: codeOf(exception.getStatus()), message: exception.message };
}

function codeOf(status: number): ErrorCode {
  if (status >= ERROR_STATUS.server_error) return 'server_error';
  return FRAMEWORK_CODES.find((code) => ERROR_STATUS[code] === status) ?? 'invalid_request';
}
