import { createParamDecorator, Injectable } from '@nestjs/common';
import type { CanActivate, ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { bearerHash, signedOut } from './bearer.js';
import type { Token } from './token.entity.js';
import { TokensService } from './tokens.service.js';

interface SignedInRequest extends FastifyRequest {
  token: Token;
}

@Injectable()
export class TokenGuard implements CanActivate {
  constructor(private readonly tokens: TokensService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = await this.tokens.findLive(bearerHash(request));
    if (!token) throw signedOut();
    request.token = token;
    return true;
  }
}

/** The token that `TokenGuard` accepted. */
export const Caller = createParamDecorator(
  (_: unknown, context): Token => context.switchToHttp().getRequest<SignedInRequest>().token,
);
