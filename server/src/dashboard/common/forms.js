import express from 'express';
import multer from 'multer';
import { createValidationError, LIMITS, RuleError } from '@waydesk/domain';
import { rejectNulCharacters } from '../../http/validation.js';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const parseMultipart = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: LIMITS.imageBytes.max, files: 1, fields: 100, fieldSize: 16 * 1024 },
}).single('file');

export function parseForms() {
  const parseUrlEncoded = express.urlencoded({ limit: LIMITS.jsonBodyBytes.max });
  function parseForm(request, response, next) {
    parseUrlEncoded(request, response, (error) => next(error && convertFormError(error)));
  }
  return [parseForm, rejectNulCharacters];
}

/**
 * Reads a multipart form, whose one file is named `file`, into `request.file`. A file over the limit sets
 * `request.isFileTooLarge` instead, so that the page can say so beside the field; only the fields before it are read.
 */
export function parseUploads(limitUploads) {
  function skipOtherRequests(request, response, next) {
    next(request.is('multipart') ? undefined : 'router');
  }
  function parseUpload(request, response, next) {
    parseMultipart(request, response, (error) => {
      request.isFileTooLarge = error?.code === 'LIMIT_FILE_SIZE';
      next(error && !request.isFileTooLarge ? convertFormError(error) : undefined);
    });
  }
  return express.Router().use(skipOtherRequests, limitUploads, parseUpload);
}

/**
 * @param {object | undefined} source `request.body` or `request.query`
 * @returns {Record<string, string>} the trimmed text of each name; empty if it is absent or repeated
 */
export function readFields(source, names) {
  return Object.fromEntries(names.map((name) => [name, typeof source?.[name] === 'string' ? source[name].trim() : '']));
}

/** For `router.param`: an id that is no UUID matches no route, instead of failing in PostgreSQL. */
export function requireUuid(request, response, next, value) {
  next(UUID.test(value) ? undefined : 'route');
}

function convertFormError(error) {
  if (error.status === 413) return new RuleError('payload_too_large', error.message);
  return createValidationError('body', `must be a valid form (${error.message})`);
}
