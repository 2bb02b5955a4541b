import { fileURLToPath } from 'node:url';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { createValidationError, hasNulCharacter, LIMITS, RuleError } from '@waydesk/domain';

const MAX_BODY_DEPTH = 8;

/** Parses the body and checks the request against openapi.yaml. */
export function validateRequests() {
  return [
    express.json({ limit: LIMITS.jsonBodyBytes.max }),
    OpenApiValidator.middleware({
      apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
      validateSecurity: false,
      // The default mode accepts 30 February.
      ajvFormats: { mode: 'full' },
      fileUploader: { limits: { fileSize: LIMITS.imageBytes.max, files: 1, fields: 4, fieldSize: 1024 } },
    }),
    convertRequestErrors,
    rejectNulCharacters,
  ];
}

function convertRequestErrors(error, request, response, next) {
  next(error instanceof RuleError ? error : convertRequestError(error, request));
}

function convertRequestError(error, request) {
  const isMultipart = Boolean(request.is('multipart'));
  if (error.status === 404) return new RuleError('route_not_found', `no route matches ${request.path}`);
  if (error.status === 405) return new RuleError('method_not_allowed', `${request.path} has no ${request.method}`);
  if (error.status === 415) return new RuleError('unsupported_media_type', error.message);
  if (error.status === 413 && isMultipart) {
    return new RuleError('image_too_large', `file must be one image of at most ${LIMITS.imageBytes.max} bytes`);
  }
  if (error.status === 413) {
    return new RuleError('payload_too_large', `body must be at most ${LIMITS.jsonBodyBytes.max} bytes`);
  }
  // The JSON parser's own message quotes the body.
  if (error.type === 'entity.parse.failed') return createValidationError('body', 'must be a JSON object');
  if (error.status === 400) return convertSchemaError(error);
  // The validator reports a malformed multipart body as 500.
  if (isMultipart && error.status === 500) return createValidationError('body', 'must be valid multipart/form-data');
  return error;
}

function convertSchemaError(error) {
  const { path = '', message } = error.errors?.[0] ?? error;
  const [, field] = path.match(/^\/(?:body|query|params|headers)\/(.+)/) ?? [];
  return createValidationError(field?.replaceAll('/', '.') ?? 'body', message);
}

export function rejectNulCharacters(request, response, next) {
  assertNoNulCharacter(request.body, []);
  next();
}

function assertNoNulCharacter(value, path) {
  // baseValues are only compared, and can hold the refused text that the request corrects.
  if (path[0] === 'baseValues') return;
  if (typeof value === 'string' && hasNulCharacter(value)) {
    throw createValidationError(path.join('.'), 'must not contain U+0000');
  }
  // A route without a request body has no schema to bound the depth, and ignores the body.
  if (value && typeof value === 'object' && path.length < MAX_BODY_DEPTH) {
    for (const [key, child] of Object.entries(value)) assertNoNulCharacter(child, [...path, key]);
  }
}
