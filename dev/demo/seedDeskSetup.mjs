import { DEMO_CHECKLISTS, DEMO_PRICE_ITEMS } from './demoCatalogs.mjs';

/** Creates what a manager sets up in the dashboard: the checklists and the price list. */
export async function seedDeskSetup(managerApi) {
  for (const checklist of DEMO_CHECKLISTS) {
    await managerApi.createChecklist(checklist);
  }
  for (const priceItem of DEMO_PRICE_ITEMS) {
    await managerApi.createPriceItem(priceItem);
  }
}
