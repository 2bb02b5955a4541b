import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

export const apiDocument = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

export const OPERATIONS = Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
  ['get', 'post', 'patch', 'put', 'delete']
    .filter((method) => pathItem[method])
    .map((method) => ({ ...pathItem[method], method, path })),
);

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema({ components: apiDocument.components }, 'api');
const validators = new Map();

export function resolveReference(value) {
  if (!value?.$ref) return value;
  const [, , section, name] = value.$ref.split('/');
  return apiDocument.components[section][name];
}

/** Throws unless openapi.yaml documents this status, content type and body for the request. */
export function assertDocumentedResponse(method, url, response) {
  const documented = resolveReference(findResponseDefinition(method, url, response.status));
  const label = `${method} ${url} answered ${response.status} ${response.type}`;
  if (!documented) throw new Error(`${label}, which is not documented`);
  if (!documented.content) {
    if (response.text) throw new Error(`${label} with a body`);
    return;
  }

  const schema = documented.content[response.type]?.schema;
  if (!schema) throw new Error(`${label}, a content type that is not documented`);
  if (!response.type.endsWith('json')) return;
  const validate = getValidator(schema);
  if (!validate(response.body)) throw new Error(`${label}: ${ajv.errorsText(validate.errors)}`);
}

function findResponseDefinition(method, url, status) {
  if (status >= 400) return apiDocument.components.responses.Problem;
  const [pathname] = url.split('?');
  const operation = OPERATIONS.find(
    (candidate) =>
      candidate.method === method && new RegExp(`^${candidate.path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return operation?.responses[status];
}

function getValidator(schema) {
  const json = JSON.stringify(schema).replaceAll('"#/', '"api#/');
  if (!validators.has(json)) validators.set(json, ajv.compile(JSON.parse(json)));
  return validators.get(json);
}
