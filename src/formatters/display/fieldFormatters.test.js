import { createI18n } from '@i18n/createI18n';
import { pickFields } from '@waydesk/domain';
import { API_DESCRIPTION } from '../../../dev/fakes/backend/apiDescription';
import { createManualClock } from '../../../dev/fakes/createManualClock';
import * as factories from '../../../dev/testing/recordFactories';
import { createFormatters } from './createFormatters';
import { createFieldFormatters } from './fieldFormatters';

const { schemas } = API_DESCRIPTION.components;
const { CUSTOMER, TECHNICIAN } = factories;
const ticket = factories.buildTicket({ number: 7, description: 'Worn fuser', assigneeId: TECHNICIAN.id });
const REFERENCED_RECORDS = new Map([CUSTOMER, TECHNICIAN, ticket].map((record) => [record.id, record]));

function formatLines(resource, values, language = 'en') {
  const t = createI18n(language).getFixedT(language, 'sync');
  const formatters = createFormatters({ t, locale: language, distanceUnit: 'km', clock: createManualClock() });
  const { formatFieldLines } = createFieldFormatters({ t, formatters, currency: 'USD' });
  return formatFieldLines(resource, values, REFERENCED_RECORDS);
}

describe.each(['en', 'es'])('in %s', (language) => {
  it.each([
    ['customers', 'CustomerPatch', CUSTOMER],
    ['contacts', 'ContactPatch', factories.buildContact()],
    ['contracts', 'ContractPatch', factories.buildContract({ endDate: '2027-12-31', includedHours: 40 })],
    [
      'maintenance-plans',
      'MaintenancePlanPatch',
      factories.buildMaintenancePlan({ siteId: CUSTOMER.id, checklistId: ticket.id }),
    ],
    ['tickets', 'TicketPatch', ticket],
    ['tasks', 'TaskPatch', factories.buildTask()],
    ['visits', 'VisitPatch', factories.buildVisit({ status: 'completed', ticketId: ticket.id, returnMileageKm: 4 })],
    ['time-entries', 'TimeEntryPatch', factories.buildTimeEntry()],
    ['costs', 'CostPatch', factories.buildCost()],
  ])('shows no key, id or raw value for any editable field of %s', (resource, schemaName, record) => {
    const fields = Object.keys(schemas[schemaName].properties).filter((field) => field !== 'updatedAt');

    const lines = formatLines(resource, pickFields(record, fields), language);

    expect(lines).not.toHaveLength(0);
    expect(lines.join('\n')).not.toMatch(
      /Another field|Otro campo|value\.|undefined|null|true|false|\d{4}-\d\d-|[0-9a-f]{8}-/,
    );
  });
});

it("shows a cost's quantity and unit price with their decimals", () => {
  expect(formatLines('costs', { quantity: '1.125', unitPrice: '0.1234' })).toEqual([
    'Quantity: 1.125',
    'Unit price: $0.1234',
  ]);
});

it('shows a pin with its address', () => {
  expect(formatLines('visits', { address: 'Alzaibar 1320', lat: -34.9, lng: -56.2 })).toEqual([
    'Address: Alzaibar 1320 (pin: -34.9, -56.2)',
  ]);
});

it('shows a field that only a newer server has', () => {
  expect(formatLines('tickets', { sla: { hours: 4 } })).toEqual(['Another field: {"hours":4}']);
});
