import { expect, it } from 'vitest';
import { LIMITS, PROBLEM_CODES, RESOURCES, TICKET_PRIORITIES, TICKET_STATUSES, VISIT_STATUSES } from '@waydesk/domain';
import { apiDocument } from './support/openapi.js';

const { schemas } = apiDocument.components;

function getSchema(limitName) {
  return schemas[limitName[0].toUpperCase() + limitName.slice(1)];
}

const BOUNDED_LIMIT_NAMES = Object.keys(LIMITS).filter(
  (name) => getSchema(name)?.maxLength ?? getSchema(name)?.maximum,
);

it.each(BOUNDED_LIMIT_NAMES)("has the domain's bounds for %s", (name) => {
  const { minLength, maxLength, minimum, maximum } = getSchema(name);

  expect([minLength ?? minimum, maxLength ?? maximum]).toEqual([LIMITS[name].min, LIMITS[name].max]);
});

it.each(['quantity', 'unitPrice', 'hourlyRate'])(
  "accepts the domain's bounds for the decimal %s, and nothing larger",
  (name) => {
    const { min, max } = LIMITS[name];
    const pattern = new RegExp(getSchema(name).pattern);

    expect([min, max, Math.ceil(max), `${max}9`].map((value) => pattern.test(value))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  },
);

it.each([
  ['ticket statuses', schemas.TicketStatus.enum, TICKET_STATUSES],
  ['ticket priorities', schemas.TicketPriority.enum, TICKET_PRIORITIES],
  ['visit statuses', schemas.VisitStatus.enum, VISIT_STATUSES],
  ['problem codes', schemas.Problem.properties.code.enum, PROBLEM_CODES],
  ['resources', schemas.ChangeCursors.properties.cursors.required, RESOURCES],
])("lists the domain's %s", (description, documentedValues, domainValues) => {
  expect(documentedValues).toEqual(domainValues);
});
