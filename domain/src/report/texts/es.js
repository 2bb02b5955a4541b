export const es = {
  labels: {
    report: 'Informe de servicio',
    customer: 'Cliente',
    technician: 'Técnico',
    workDone: 'Trabajo realizado',
    notes: 'Notas y fotos',
    time: 'Tiempo trabajado',
    person: 'Persona',
    start: 'Inicio',
    duration: 'Duración',
    costs: 'Repuestos y otros costos',
    description: 'Descripción',
    quantity: 'Cant.',
    unitPrice: 'Precio unit.',
    amount: 'Monto',
    signOff: 'Conformidad del cliente',
    confirmation: 'La persona firmante confirmó el trabajo, el tiempo y los repuestos y otros costos de este informe.',
    missingPhoto: 'Foto no disponible',
    page: 'Página',
    pageOf: 'de',
  },
  address: 'Dirección',
  formerMember: 'Exmiembro',
  notesWithoutPhotos: 'Notas',
  noCosts: 'Ninguno',
  notAnInvoice: 'Esto no es una factura.',
  timeNotIncluded: 'El monto no incluye el tiempo trabajado.',
  formatSiteLabel: (count) => (count === 1 ? 'Sitio' : 'Sitios'),
  formatTicket: (number) => (number ? `Ticket #${number}` : 'Ticket'),
  formatTaskCount: (count) => (count === 1 ? '1 tarea' : `${count} tareas`),
  formatCostSum: (amount) => `${amount} en repuestos y otros costos`,
  formatSignedAt: (time) => `Firmado el ${time}`,
  formatSignatureLabel: (name) => `Firma de ${name}`,
  formatTimeZone: (timeZone) => `Las horas son de la zona horaria ${timeZone}.`,
  formatMissingPhotos: (count, deskName) =>
    count === 1
      ? `1 foto no estaba disponible al crear esta copia. Pide una copia completa a ${deskName}.`
      : `${count} fotos no estaban disponibles al crear esta copia. Pide una copia completa a ${deskName}.`,
  formatOmittedPhotos: (count, deskName) =>
    count === 1
      ? `Hay 1 foto más que no cabe en este informe. Pídela a ${deskName}.`
      : `Hay ${count} fotos más que no caben en este informe. Pídelas a ${deskName}.`,
};
