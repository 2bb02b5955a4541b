import { object, string } from 'yup';
import { CONTRACT_TYPES, LIMITS, normalizeTypedText } from '@waydesk/domain';
import {
  createDecimalSchema,
  createEmailSchema,
  createMessage,
  createRequiredSchema,
  createTextSchema,
} from './inputSchemas';

function convertEmptyToNull(schema) {
  return schema.nullable().transform((text) => text || null);
}

const phoneSchema = convertEmptyToNull(createTextSchema(LIMITS.phone)).test(
  'phone',
  createMessage('customers:form.phoneInvalid'),
  (phone) => !phone || /\d/.test(normalizeTypedText(phone)),
);

export const customerSchema = object({
  name: createTextSchema({ ...LIMITS.customerName, requiredKey: 'customers:form.nameRequired' }),
  address: createTextSchema(LIMITS.address),
  phone: phoneSchema,
  notes: createTextSchema(LIMITS.notes),
});

export const contactSchema = object({
  name: createTextSchema({ ...LIMITS.contactName, requiredKey: 'customers:form.nameRequired' }),
  role: createTextSchema(LIMITS.contactRole),
  phone: phoneSchema,
  email: convertEmptyToNull(createEmailSchema(LIMITS.email)),
});

export const siteSchema = object({
  name: createTextSchema({ ...LIMITS.siteName, requiredKey: 'customers:form.nameRequired' }),
  address: createTextSchema({ ...LIMITS.siteAddress, requiredKey: 'customers:site.addressRequired' }),
  accessNotes: createTextSchema(LIMITS.notes),
});

export const contractSchema = object({
  type: string().oneOf(CONTRACT_TYPES),
  startDate: createRequiredSchema(),
  endDate: string()
    .nullable()
    .test(
      'order',
      createMessage('customers:contract.endBeforeStart'),
      (endDate, { parent }) => !endDate || endDate >= parent.startDate,
    ),
  includedHours: createDecimalSchema({ ...LIMITS.includedHours, isRequired: false }),
  hourlyRate: createDecimalSchema(LIMITS.hourlyRate),
});
