const MEGABYTE = 1024 * 1024;

/**
 * Inclusive bounds: lengths for text, values for numbers. `decimals` is the most decimal places allowed, and `unit`
 * says what may be typed beside the number.
 */
export const LIMITS = {
  displayName: { min: 1, max: 100 },
  deskName: { min: 1, max: 200 },
  deskIdentifier: { min: 1, max: 100 },
  email: { max: 254 },
  phone: { max: 50 },
  address: { max: 500 },
  notes: { max: 5000 },
  customerName: { min: 1, max: 200 },
  contactName: { min: 1, max: 200 },
  contactRole: { max: 100 },
  siteName: { min: 1, max: 200 },
  siteAddress: { min: 1, max: 500 },
  checklistName: { min: 1, max: 200 },
  ticketTitle: { min: 3, max: 200 },
  ticketDescription: { max: 10000 },
  taskText: { min: 1, max: 500 },
  commentBody: { min: 1, max: 5000 },
  timeEntryNote: { max: 1000 },
  costDescription: { min: 1, max: 500 },
  signerName: { min: 1, max: 200 },
  pushEndpoint: { max: 2000 },
  installUrl: { max: 2000 },

  timeEntryMinutes: { min: 1, max: 1440 },
  breakMinutes: { min: 0, max: 1440 },
  planDurationMinutes: { min: 1, max: 1440 },
  planIntervalCount: { min: 1, max: 60 },
  mileageKm: { min: 0, max: 2000, decimals: 1, unit: 'km' },
  includedHours: { min: 0, max: 100000, decimals: 2, unit: 'hours' },
  hourlyRate: { min: 0, max: 999999999.99, decimals: 2, unit: 'money' },
  mileageRate: { min: 0, max: 999999.9999, decimals: 4, unit: 'money' },
  quantity: { min: 0.001, max: 999999.999, decimals: 3, unit: 'count' },
  unitPrice: { min: 0, max: 999999999.9999, decimals: 4, unit: 'money' },

  checklistTaskCount: { min: 1, max: 100 },
  commentPhotoCount: { max: 5 },
  reportRecipientCount: { max: 5 },
  signaturePointCount: { min: 20 },
  photoEdgePixels: { max: 2048 },
  queuedPhotoBytes: { max: 50 * MEGABYTE },
  imageBytes: { max: 10 * MEGABYTE },
  imagePixels: { max: 50_000_000 },
  jsonBodyBytes: { max: MEGABYTE },
  listPageRecords: { max: 2000 },
  listPageBytes: { max: 2 * MEGABYTE },
};
