import { errorBodySchema } from '@leeway/protocol/errors';
import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { OpenAPIObject, SchemaObject } from '@nestjs/swagger';
import * as z from 'zod';

/** Schemas made with zod/mini do not describe themselves. */
export function openApiSchema(schema: z.core.$ZodType, io: 'input' | 'output'): SchemaObject {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io }) as SchemaObject;
}

function describeApi(app: INestApplication): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle('Leeway')
    .setDescription('Accounts, end-to-end encrypted sync and portal import')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal',
      standardSchema: errorBodySchema,
    })
    .build();

  return SwaggerModule.createDocument(app, outline, {
    standardSchemaConverter: (schema, { schemaType }) => ({
      schema: openApiSchema(schema as z.core.$ZodType, schemaType),
    }),
  });
}

export function serveOpenApi(app: INestApplication): void {
  SwaggerModule.setup('openapi', app, () => describeApi(app), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
