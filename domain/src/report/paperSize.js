const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
// From paperSize in Unicode CLDR's supplemental data. Every other region uses A4.
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Returns whole points, as Android's print options require. */
export function getPaperSize(countryCode) {
  return LETTER_REGIONS.includes(countryCode) ? LETTER_SIZE_PT : A4_SIZE_PT;
}
