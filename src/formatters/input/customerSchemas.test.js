import { contactSchema, contractSchema, customerSchema } from './customerSchemas';

const CONTRACT = { type: 'time', startDate: '2027-01-12', endDate: null, includedHours: '', hourlyRate: '85' };

describe('customerSchema', () => {
  it('trims text and casts a blank phone to null', () => {
    const values = { name: ' Harbor Dental ', address: ' ', phone: '  ', notes: '' };

    expect(customerSchema.validateSync(values)).toEqual({ name: 'Harbor Dental', address: '', phone: null, notes: '' });
  });

  it('rejects a name of spaces', () => {
    expect(customerSchema.isValidSync({ name: '  ', phone: '' })).toBe(false);
  });

  it.each([
    ['+598 (0)2915-0142 ext. 12', true],
    ['２９１５ ０１４２', true],
    ['ask reception', false],
  ])('judges phone %j valid: %s', (phone, isValid) => {
    expect(customerSchema.isValidSync({ name: 'Harbor Dental', phone })).toBe(isValid);
  });
});

describe('contactSchema', () => {
  it.each([
    [' Ana@Harbor.Example ', 'ana@harbor.example'],
    ['', null],
  ])('casts email %j to %j', (email, expectedEmail) => {
    expect(contactSchema.validateSync({ name: 'Ana', phone: '', email }).email).toBe(expectedEmail);
  });

  it('rejects an email without a domain', () => {
    expect(contactSchema.isValidSync({ name: 'Ana', phone: '', email: 'ana@' })).toBe(false);
  });
});

describe('contractSchema', () => {
  it.each([
    ['2027-01-12', true],
    ['2027-01-11', false],
  ])('judges endDate %s valid for startDate 2027-01-12: %s', (endDate, isValid) => {
    expect(contractSchema.isValidSync({ ...CONTRACT, endDate })).toBe(isValid);
  });

  it('reads decimal commas', () => {
    const values = contractSchema.validateSync({ ...CONTRACT, includedHours: '7,5', hourlyRate: '85,25' });

    expect(values).toMatchObject({ includedHours: '7.5', hourlyRate: '85.25' });
  });
});
