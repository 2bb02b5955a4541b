import { chooseOption, getButton } from './controls.js';

/** Opens the plan form from Customer Detail, and fills in a plan that repeats every `weekCount` weeks from tomorrow. */
export async function fillNewPlan(page, t, { title, technicianName, weekCount }) {
  await getButton(page, t('plans:section.add')).click();
  await page.getByRole('textbox', { name: t('plans:fields.title') }).fill(title);
  await chooseOption(page, t('plans:fields.technician'), technicianName);
  await page.getByRole('textbox', { name: t('plans:form.every') }).fill(String(weekCount));
  await page.getByRole('radio', { name: t('plans:unit.week', { count: weekCount }) }).click();
}
