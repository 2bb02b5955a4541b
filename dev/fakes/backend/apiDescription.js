import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import { load as parseYaml } from 'js-yaml';
import { createValidationError, RuleError } from '@waydesk/domain';
import { ROOT_DIRECTORY } from '../../server/directories.cjs';

export const API_DESCRIPTION = parseYaml(readFileSync(path.join(ROOT_DIRECTORY, 'server/openapi.yaml'), 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false });
ajv.addSchema({ components: API_DESCRIPTION.components }, 'api');

const ROUTES = Object.entries(API_DESCRIPTION.paths).map(([template, operations]) => ({
  template,
  pattern: new RegExp(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
  operations,
}));

/**
 * Finds a request's route in server/openapi.yaml, and checks its JSON body against the route's schema.
 * @returns {{ template: string, pathParameters: Record<string, string> }}
 */
export function matchRequest({ method, url, body }) {
  const route = ROUTES.find(({ pattern }) => pattern.test(url));
  if (!route) throw new RuleError('route_not_found', `no route matches ${url}`);
  const operation = route.operations[method.toLowerCase()];
  if (!operation) throw new RuleError('method_not_allowed', `${url} does not allow ${method}`);

  const schema = operation.requestBody?.content['application/json']?.schema;
  if (schema) assertValidBody(schema, body);
  return { template: route.template, pathParameters: { ...url.match(route.pattern).groups } };
}

function assertValidBody(schema, body) {
  const validate = schema.$ref ? ajv.getSchema(`api${schema.$ref}`) : compileInlineSchema(schema);
  if (validate(body)) return;
  const [{ instancePath, params, message }] = validate.errors;
  throw createValidationError(params.additionalProperty ?? params.missingProperty ?? instancePath.slice(1), message);
}

function compileInlineSchema(schema) {
  return ajv.compile({ ...schema, components: API_DESCRIPTION.components });
}
