import type {INestApplication} from '@nestjs/common';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {errorSchema} from '@tsumoreshi/core/api/errors';
import {cleanupOpenApiDoc, createZodDto} from 'nestjs-zod';

class ErrorDto extends createZodDto(errorSchema) {}

/** Serves /openapi.json, made from the same schemas that check the requests. */
export function serveOpenApi(app: INestApplication): void {
  const outline = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Tsumoreshi')
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a fault',
      type: ErrorDto,
    })
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => cleanupOpenApiDoc(SwaggerModule.createDocument(app, outline)),
    {ui: false, raw: ['json'], jsonDocumentUrl: 'openapi.json'},
  );
}
