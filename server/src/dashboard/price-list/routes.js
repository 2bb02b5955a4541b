import { Router } from 'express';
import { createFigureFormatters, getCurrencyDecimalCount, getFieldRules } from '@waydesk/domain';
import { getDeskLocale } from '../../desk-settings/locale.js';
import { getDeskSettings } from '../../desk-settings/sql.js';
import { PRICE_ITEMS } from '../../price-items/sql.js';
import { addEditorRoutes } from '../catalog/editorRoutes.js';
import { readListPage } from '../catalog/listPage.js';
import { readFields } from '../common/forms.js';
import { readDecimalField, readTextField } from '../validation/typedFields.js';

const CATALOG = { table: PRICE_ITEMS, nameField: 'description' };
const RULES = getFieldRules('price-items');

export function createPriceListRoutes(context) {
  const router = Router();
  router.use(provideFormatters(context));
  router.get('/', async (request, response) => {
    response.render('price-list/list', await readListPage(context, request, response, CATALOG));
  });
  addEditorRoutes(router, context, { catalog: CATALOG, directory: 'price-list', buildForm, readForm });
  return router;
}

/** Sets `response.locals.format`. */
function provideFormatters({ pool }) {
  return async (request, response, next) => {
    const { desk, language } = response.locals;
    const locale = getDeskLocale(language, await getDeskSettings(pool, desk.id));
    response.locals.format = createFigureFormatters({ locale });
    next();
  };
}

function buildForm({ description, unitPrice }, { desk, format }) {
  const [integerDigits, fractionDigits = ''] = unitPrice.split('.');
  const parts = [integerDigits, fractionDigits.padEnd(getCurrencyDecimalCount(desk.currency), '0')];
  return { values: { description, unitPrice: parts.filter(Boolean).join(format.decimalSeparator) } };
}

function readForm(body, { t, format }) {
  const values = readFields(body, ['description', 'unitPrice']);
  const description = readTextField(t, values.description, RULES.description);
  const unitPrice = readDecimalField(t, values.unitPrice, RULES.unitPrice, format.decimalSeparator);
  const form = { values, errors: { description: description.error, unitPrice: unitPrice.error } };
  if (description.error || unitPrice.error) return { form };
  return { form, fields: { description: description.value, unitPrice: unitPrice.value } };
}
