import { getHeaderKey, indexHeaders, normalizeHeader } from '../headerText.js';

/** The fields that a column can have, in the groups that the preview offers. */
export const CUSTOMER_FIELD_GROUPS = {
  customer: ['name', 'company', 'phone', 'notes', 'reference', 'archived'],
  address: ['street', 'city', 'region', 'postalCode', 'country'],
  contact: ['contactName', 'firstName', 'lastName', 'contactRole', 'contactPhone', 'email'],
  site: ['siteName', 'siteStreet', 'siteCity', 'siteRegion', 'sitePostalCode', 'siteCountry', 'accessNotes'],
  pin: ['pin', 'latitude', 'longitude'],
  billing: ['billingStreet', 'billingCity', 'billingRegion', 'billingPostalCode', 'billingCountry'],
};

/** The parts of each kind of address, in the order in which they are written. */
export const ADDRESS_FIELDS = {
  main: CUSTOMER_FIELD_GROUPS.address,
  site: ['siteStreet', 'siteCity', 'siteRegion', 'sitePostalCode', 'siteCountry'],
  billing: CUSTOMER_FIELD_GROUPS.billing,
};

export const EXPORT_FIELDS = [
  'name',
  'street',
  'phone',
  'notes',
  'contactName',
  'contactRole',
  'contactPhone',
  'email',
  'siteName',
  'siteStreet',
  'pin',
  'accessNotes',
  'reference',
];

// In the order of ADDRESS_FIELDS.
const ADDRESS_PART_HEADERS = [
  'address, address line, address formatted, full address, street, street line, street address, direccion, domicilio, calle',
  'city, town, suburb, ciudad, poblacion, localidad, municipio, barrio, colonia',
  'state, region, province, county, state province, state or province, provincia, estado provincia, provincia o estado',
  'zip, zip code, postal code, postcode, zip postal code, codigo postal, cod postal, cp',
  'country, country region, pais, pais o region',
];
const ADDRESS_QUALIFIERS = {
  main: 'address, service, service address, shipping, shipping address, delivery, business, work, property, customer, client, company, sa, servicio, envio, entrega, trabajo, cliente',
  site: 'site, location, sitio, sede, sucursal, local',
  billing: 'billing, billing address, mailing, postal, po, home, facturacion, fiscal, particular, personal',
};

const HOUSE_NUMBER_HEADER = /^(?:house )?(?:no?|nro|num|number|numero)(?: exterior)?$/;

const FIELDS_BY_KEY = new Map([
  ...indexAddressHeaders(),
  ...indexHeaders({
    name: `customer, customer name, customer full name, client, client name, display name, customer display name,
      account name, cliente, nombre del cliente, nombre para mostrar`,
    company: `company, company name, business, business name, organization, organisation, organization name,
      organisation name, empresa, nombre de la empresa, compania, organizacion, nombre de la organizacion`,
    phone: `phone, telephone, tel, main phone, primary phone, business phone, work, work phone, office phone, home,
      home phone, company phone, company main phone, customer phone, mobile, mobile phone, cell, cell phone, phones,
      whatsapp, telefono, telefonos, tlf, tfno, movil, celular, telefono movil, telefono fijo, telefono principal,
      telefono del trabajo, telefono particular, telefono del cliente`,
    notes: 'notes, note, comments, remarks, customer notes, notas, nota, observaciones, comentarios',
    reference: 'customer id, client id, customer code, id de cliente, codigo de cliente',
    archived: 'archived, inactive, archivado, inactivo, de baja',
    contactName: `contact, contact name, contact person, primary contact, full name, contacto, nombre del contacto,
      persona de contacto, nombre completo, nombre y apellidos, nombre y apellido`,
    firstName: 'first name, given name, contact first name, person first name, nombre de pila, nombres',
    lastName: 'last name, family name, surname, contact last name, person last name, apellido, apellidos',
    contactRole: 'role, contact role, job title, position, organization title, cargo, puesto, cargo del contacto',
    contactPhone: 'contact phone, contact mobile, person phone, telefono de contacto, movil de contacto',
    email: `email, emails, email address, email id, mail, main email, contact email, person email, customer email,
      correo, correo electronico, direccion de correo electronico, correo del contacto, email de contacto`,
    siteName:
      'site, site name, location name, property name, branch, sitio, sede, sucursal, nombre del sitio, nombre de la sede',
    accessNotes: 'access notes, access, access instructions, gate code, site notes, notas de acceso, acceso',
    pin: 'pin, coordinates, gps, coordenadas, marcador',
    latitude: 'latitude, lat, latitud',
    longitude: 'longitude, lng, lon, longitud',
    billingPostalCode: 'billing code',
    postalCode: 'shipping code',
    // Unlike `company`, this does not make a bare "Nombre" the contact's name.
    legalName: 'legal name, razon social, nombre fiscal',
    // `recognizeCustomerColumns` resolves these from the other columns.
    bareName: 'name, nombre, nombre razon social, nombre o razon social',
    regionOrOther: 'departamento, estado',
  }),
]);

/** @returns {(string|null)[]} the field of each header */
export function recognizeCustomerColumns(headers) {
  const fields = headers.map((header) => FIELDS_BY_KEY.get(getHeaderKey(header)) ?? null);
  const hasField = (...names) => names.some((name) => fields.includes(name));
  const isBesideAddress = (index) =>
    ADDRESS_FIELDS.main.includes(fields[index - 1]) || ['city', 'postalCode', 'country'].includes(fields[index + 1]);

  function resolveBareName() {
    if (hasField('lastName') && !hasField('firstName')) return 'firstName';
    if (!hasField('name', 'company')) return 'name';
    return hasField('contactName') ? null : 'contactName';
  }

  return fields.map((field, index) => {
    if (field === 'bareName') return resolveBareName();
    if (field === 'legalName') return 'company';
    // Away from the address, these headers mean a company's department and a customer's status.
    if (field === 'regionOrOther') return isBesideAddress(index) ? 'region' : null;
    if (fields[index - 1] === 'street' && HOUSE_NUMBER_HEADER.test(normalizeHeader(headers[index]))) return 'street';
    // In Xero's file, the contact is the customer.
    return /^\*contactname$/i.test(headers[index]) ? 'name' : field;
  });
}

/** Tells repeated sets of columns apart: 2 for "Address_2 City" and "Person2Email", but 0 for the line "Address 2". */
export function getColumnGroup(header) {
  const text = normalizeHeader(header);
  const match = /^(?:address|direccion|site|sede|person) (\d+) \D/.exec(text) ?? /contacto? (\d+)/.exec(text);
  return match ? Number(match[1]) : 0;
}

/** A qualifier comes first in English ("Billing City") and last in Spanish ("Ciudad de facturación"). */
function indexAddressHeaders() {
  return ADDRESS_PART_HEADERS.flatMap((headers, partIndex) =>
    headers.split(',').flatMap((header) => [
      [getHeaderKey(header), ADDRESS_FIELDS.main[partIndex]],
      ...Object.entries(ADDRESS_QUALIFIERS).flatMap(([addressKind, qualifiers]) =>
        qualifiers
          .split(',')
          .flatMap((qualifier) => [`${qualifier} ${header}`, `${header} ${qualifier}`])
          .map((qualifiedHeader) => [getHeaderKey(qualifiedHeader), ADDRESS_FIELDS[addressKind][partIndex]]),
      ),
    ]),
  );
}
