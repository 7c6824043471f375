import type { FastifyRequest } from 'fastify';
import { Refusal } from '../common/refusal.js';
import { digest } from './secrets.js';

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Sign in to continue.');
}

/** The hash under which the request's token is stored, if it is a real one. */
export function bearerHash(request: FastifyRequest): Buffer {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw signedOut();
  return digest(token);
}
