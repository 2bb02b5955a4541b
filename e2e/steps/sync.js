export async function openSync(phone, t) {
  await phone.openTab('more');
  await phone.page.getByRole('button', { name: t('more:sync.title') }).click();
}
