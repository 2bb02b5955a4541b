export const en = {
  labels: {
    report: 'Service report',
    customer: 'Customer',
    technician: 'Technician',
    workDone: 'Work done',
    notes: 'Notes and photos',
    time: 'Time worked',
    person: 'Person',
    start: 'Start',
    duration: 'Duration',
    costs: 'Parts and other costs',
    description: 'Description',
    quantity: 'Qty',
    unitPrice: 'Unit price',
    amount: 'Amount',
    signOff: 'Customer sign-off',
    confirmation: 'The signer confirmed the work, time, and parts and other costs listed in this report.',
    missingPhoto: 'Photo not available',
    page: 'Page',
    pageOf: 'of',
  },
  address: 'Address',
  formerMember: 'Former member',
  notesWithoutPhotos: 'Notes',
  noCosts: 'None',
  notAnInvoice: 'This is not an invoice.',
  timeNotIncluded: 'Time is not included in the amount.',
  formatSiteLabel: (count) => (count === 1 ? 'Site' : 'Sites'),
  formatTicket: (number) => (number ? `Ticket #${number}` : 'Ticket'),
  formatTaskCount: (count) => (count === 1 ? '1 task' : `${count} tasks`),
  formatCostSum: (amount) => `${amount} in parts and other costs`,
  formatSignedAt: (time) => `Signed ${time}`,
  formatSignatureLabel: (name) => `Signature of ${name}`,
  formatTimeZone: (timeZone) => `Times are in the ${timeZone} time zone.`,
  formatMissingPhotos: (count, deskName) =>
    count === 1
      ? `1 photo was not available when this copy was made. Ask ${deskName} for a complete copy.`
      : `${count} photos were not available when this copy was made. Ask ${deskName} for a complete copy.`,
  formatOmittedPhotos: (count, deskName) =>
    count === 1
      ? `1 more photo did not fit in this report. Ask ${deskName} for it.`
      : `${count} more photos did not fit in this report. Ask ${deskName} for them.`,
};
