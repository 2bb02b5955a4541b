import { getHeaderKey, indexHeaders } from '../headerText.js';

export const PRICE_FIELD_GROUPS = { item: ['description', 'unitPrice', 'archived'] };

// Of a field's columns the first in this order wins, so a selling price beats a cost.
const PREFERRED_HEADERS = [
  {
    description: `name, item name, product name, service name, product service, product service name, nombre,
      nombre del producto, nombre del articulo, producto servicio`,
    unitPrice: `unit price, sales price, sale price, selling price, sales unit price, sales price rate, retail price,
      price retail, precio unitario, precio de venta, precio por unidad, pvp`,
    archived: 'archived, inactive, archivado, inactivo, de baja',
  },
  {
    description: 'description, sales description, item description, descripcion, concepto',
    unitPrice: 'price, list price, rate, precio, tarifa, price usd, price eur, precio usd, precio eur, precio sin iva',
  },
  {
    description: 'item, product, service, part, articulo, producto, servicio, repuesto, material, detalle',
    unitPrice: 'amount, unit cost, cost, importe, monto, valor, coste, costo',
  },
].map(indexHeaders);

/** @returns {(string|null)[]} the field of each header */
export function recognizePriceColumns(headers) {
  const keys = headers.map(getHeaderKey);
  const fields = headers.map(() => null);
  for (const fieldsByKey of PREFERRED_HEADERS) {
    for (const [index, key] of keys.entries()) {
      if (fieldsByKey.has(key) && !fields.includes(fieldsByKey.get(key))) fields[index] = fieldsByKey.get(key);
    }
  }
  return fields;
}
