/** @returns {import('@components/molecules/OptionRow').Option} */
export function buildSiteOption({ id, name, address }) {
  return { value: id, label: name, description: address };
}
