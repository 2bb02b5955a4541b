import { describe, expect, it } from 'vitest';
import { TEXTS_BY_DIRECTORY } from '../../src/dashboard/common/language.js';
import { CUSTOMER_FIELD_GROUPS, recognizeCustomerColumns } from '../../src/imports/customers/columns.js';
import { buildCsv, buildWorkbook, readEntries } from './files.js';

const LAYOUTS = {
  Jobber: [
    'J-ID,Display Name,Company Name,Main Phone #s,E-mails,Billing Street 1,Billing City,Service Street 1,Service City,Service State,Service Zip code,Archived',
    '17,Alder Legal,Alder Legal,555-0100;555-0101,"a@example.com, b@example.com",PO Box 4,Newark,1 Elm St,Trenton,NJ,08601,false',
    {
      name: 'Alder Legal',
      phone: '555-0100;555-0101',
      locations: [{ address: '1 Elm St, Trenton, NJ, 08601' }],
      contacts: [{ email: 'a@example.com' }, { email: 'b@example.com' }],
    },
  ],
  'Housecall Pro': [
    'Display Name,Mobile Number,Home Number,Work Number,Email,Company,Address_1 Street Line 1,Address_1 Street Line 2,Address_1 City,Address_1 Postal Code,Address_2 Street Line 1,Address_2 City',
    'Ana Ruiz,555-0100,555-0101,555-0100,,,1 Elm St,Apt 2,Hackensack,="07601",9 Oak Ave,Newark',
    {
      name: 'Ana Ruiz',
      phone: '555-0100 / 555-0101',
      locations: [{ address: '1 Elm St, Apt 2, Hackensack, 07601' }, { address: '9 Oak Ave, Newark' }],
      contacts: [],
    },
  ],
  'QuickBooks Online': [
    'Northside IT\nCustomer Contact List\n\n,Customer,Phone Numbers,Email,Full Name,Billing Address,Shipping Address',
    ',Alder Legal,"Phone: (555) 010-0100 Fax: (555) 010-0109 Mobile: (555) 010-0101",,Ana Ruiz,"1 Elm St\nTrenton NJ",\n\n"Monday, Jan 11, 2027 09:15:00 AM GMT-8"',
    {
      name: 'Alder Legal',
      phone: '(555) 010-0100 / (555) 010-0101',
      locations: [{ address: '1 Elm St, Trenton NJ' }],
      contacts: [{ name: 'Ana Ruiz' }],
    },
  ],
  Xero: [
    '*ContactName,EmailAddress,FirstName,LastName,POAddressLine1,POCity,SAAddressLine1,SAAddressLine2,SACity,SARegion,SAPostalCode,PhoneNumber,MobileNumber,Person1FirstName,Person1LastName,Person1Email',
    'Alder Legal,ana@example.com,Ana,Ruiz,PO Box 4,Leeds,1 Elm St,Floor 2,York,Yorkshire,YO1 7HH,01904 555010,,Jon,Mar,jon@example.com',
    {
      name: 'Alder Legal',
      phone: '01904 555010',
      locations: [{ address: '1 Elm St, Floor 2, York, Yorkshire, YO1 7HH' }],
      contacts: [
        { name: 'Ana Ruiz', email: 'ana@example.com' },
        { name: 'Jon Mar', email: 'jon@example.com' },
      ],
    },
  ],
  'Zoho Books': [
    'Display Name,Company Name,EmailID,Phone,MobilePhone,Billing Address,Billing Street2,Billing City,Billing Code',
    "Alder Legal,Alder Legal LLC,ANA@example.com,'+1-555-0100,'555-0101,1 Elm St,Floor 2,Trenton,08601",
    {
      name: 'Alder Legal',
      phone: '+1-555-0100 / 555-0101',
      locations: [{ address: '1 Elm St, Floor 2, Trenton, 08601' }],
      contacts: [{ email: 'ana@example.com' }],
    },
  ],
  'Google Contacts': [
    'First Name,Last Name,Organization Name,Organization Title,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value,Address 1 - Formatted,Address 1 - Street,Address 1 - City',
    'Ana,Ruiz,Alder Legal,Partner,Work,a@example.com ::: b@example.com,555-0100 ::: 555-0101,"1 Elm St\nTrenton ::: 9 Oak Ave\nNewark",1 Elm St ::: 9 Oak Ave,Trenton ::: Newark',
    {
      name: 'Alder Legal',
      phone: '555-0100 / 555-0101',
      locations: [{ address: '1 Elm St, Trenton' }, { address: '9 Oak Ave, Newark' }],
      contacts: [{ name: 'Ana Ruiz', role: 'Partner', email: 'a@example.com' }, { email: 'b@example.com' }],
    },
  ],
  'Google Contacts, earlier': [
    'Name,Given Name,Family Name,Organization 1 - Name,Phone 1 - Value',
    'Ana Ruiz,Ana,Ruiz,Alder Legal,555-0100',
    { name: 'Alder Legal', phone: '555-0100', contacts: [{ name: 'Ana Ruiz' }] },
  ],
  Outlook: [
    'Title,First Name,Last Name,Company,Department,Business Street,Business City,Business Fax,Business Phone,E-mail Address',
    'Ms,Ana,Ruiz,Alder Legal,Tax,1 Elm St,Trenton,555-0109,555-0100,ana@example.com',
    {
      name: 'Alder Legal',
      phone: '555-0100',
      locations: [{ address: '1 Elm St, Trenton' }],
      contacts: [{ name: 'Ana Ruiz', email: 'ana@example.com' }],
    },
  ],
  'Outlook in Spanish': [
    'Nombre,Apellidos,Organización,Departamento,Calle del trabajo,Ciudad de trabajo,Teléfono del trabajo,Dirección de correo electrónico',
    'Ana,Ruiz,Alder Legal,Ventas,Colonia 900,Montevideo,2900 0142,ana@example.com',
    {
      name: 'Alder Legal',
      phone: '2900 0142',
      locations: [{ address: 'Colonia 900, Montevideo' }],
      contacts: [{ name: 'Ana Ruiz', email: 'ana@example.com' }],
    },
  ],
  Syncro: [
    'firstname,lastname,business_name,email,address,address_2,city,state,zip,phone,mobile_phone',
    'Ana,Ruiz,,,1 Elm St,Apt 2,Trenton,NJ,08601,,555-0100',
    {
      name: 'Ana Ruiz',
      phone: '555-0100',
      locations: [{ address: '1 Elm St, Apt 2, Trenton, NJ, 08601' }],
      contacts: [],
    },
  ],
  Holded: [
    'Nombre,ID,Email,Teléfono,Móvil,Dirección,Población,Código postal,Provincia',
    'Peña S.L.,B12345678,,915 550 100,,"Calle Mayor, 1",Getafe,28901,Madrid',
    {
      name: 'Peña S.L.',
      reference: '',
      phone: '915 550 100',
      locations: [{ address: 'Calle Mayor, 1, Getafe, Madrid, 28901' }],
    },
  ],
  FacturaScripts: [
    '\ufeffnombre;razonsocial;cifnif;email;telefono1;telefono2',
    'Bar Peña;Peña S.L.;B12345678;;915550100;615550100',
    { name: 'Bar Peña', phone: '915550100 / 615550100', locations: [], contacts: [] },
  ],
  Dolibarr: [
    'Name* (s.nom);Address (s.address);Zip (s.zip);Town (s.town);Phone (s.phone);Email (s.email)',
    'Alder Legal;1 rue Haute;75001;Paris;01 55 50 10 00;',
    { name: 'Alder Legal', phone: '01 55 50 10 00', locations: [{ address: '1 rue Haute, Paris, 75001' }] },
  ],
};

it.each(Object.entries(LAYOUTS))('reads an export of %s', async (product, [header, row, expectedEntry]) => {
  expect(await readEntries(buildCsv(header, row))).toMatchObject([{ ...expectedEntry, errors: [], warnings: [] }]);
});

it.each(['en', 'es'])('recognises the name of every field in %s as its header', (language) => {
  const fields = Object.values(CUSTOMER_FIELD_GROUPS).flat();

  expect(recognizeCustomerColumns(fields.map((field) => TEXTS_BY_DIRECTORY.import[language].fields[field]))).toEqual(
    fields,
  );
});

it.each([
  ['Cliente,Calle,Número,Ciudad,Estado', ['name', 'street', 'street', 'city', 'region']],
  ['Número,Cliente,Teléfono,Estado', [null, 'name', 'phone', null]],
])('recognises the ambiguous headers in %s by their neighbours', (header, expectedFields) => {
  expect(recognizeCustomerColumns(header.split(','))).toEqual(expectedFields);
});

it('reads "Parent:Sub" as a site only if the file has the parent', async () => {
  const entries = await readEntries(
    buildCsv('Customer,Address', 'Alder,1 Elm St', 'Alder:Annex,9 Oak Ave', 'Re:Build,2 Ash Rd'),
  );

  expect(entries).toMatchObject([
    { name: 'Alder' },
    { name: 'Alder', locations: [{ name: 'Annex' }] },
    { name: 'Re:Build' },
  ]);
});

it('keeps every digit of a phone that a workbook stores as a number', async () => {
  const workbook = buildWorkbook({
    A: [
      ['Name', 'Phone'],
      ['Alder', 598991234567],
    ],
  });

  expect(await readEntries(workbook)).toMatchObject([{ phone: '598991234567' }]);
});

it('moves the phones that do not fit in one field to a contact', async () => {
  const file = buildCsv('Name,Phone', 'Alder,+1 555 010 0100; +1 555 010 0101; +1 555 010 0102; +1 555 010 0103');

  expect(await readEntries(file)).toMatchObject([
    { phone: '+1 555 010 0100 / +1 555 010 0101', contacts: [{ phone: '+1 555 010 0102 / +1 555 010 0103' }] },
  ]);
});

describe('a row with', () => {
  it.each([
    ['Phone', '5.55E+09', 'phoneLostDigits'],
    ['Phone', '5,98E+10', 'phoneLostDigits'],
    ['Phone', 'ask Ana', 'phoneInvalid'],
    ['Email', 'ana@example', 'emailInvalid'],
    ['Coordinates', '34,56', 'pinInvalid'],
    ['Coordinates', '95.1, 10.2', 'pinInvalid'],
  ])('the %s %j is read without it, with the warning %s', async (header, value, code) => {
    const entries = await readEntries(buildCsv(`Name;${header}`, `Alder;${value}`));

    expect(entries).toMatchObject([{ phone: null, contacts: [], errors: [], warnings: [{ code, value }] }]);
  });

  it.each([
    ['no name', ',1 Elm St,', { code: 'nameMissing' }],
    ['a long name', `${'a'.repeat(201)},,`, { code: 'tooLong', field: 'name', max: 200 }],
    ['a long address', `Alder,${'a'.repeat(501)},`, { code: 'tooLong', field: 'street', max: 500 }],
    ['the archived flag', 'Alder,,TRUE', { code: 'archived' }],
  ])('%s has an error', async (description, row, expectedError) => {
    expect(await readEntries(buildCsv('Name,Address,Archived', row))).toMatchObject([{ errors: [expectedError] }]);
  });
});
