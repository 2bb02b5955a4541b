// The technicians who fill the team board. They have their own customers, so the figures of the others do not depend on
// the time of day at which the desk is seeded.

function buildCustomer(name, street, houseNumber, phone) {
  return { name, street, houseNumber, phone, notes: '', contacts: [], contracts: [] };
}

/** In the form of DEMO_CUSTOMERS. */
export const TEAM_CUSTOMERS = [
  buildCustomer('Prado Clinic', 'Lucas Obes', 870, '555 0210'),
  buildCustomer('Rambla Books', 'José Martí', 3105, '555 0214'),
  buildCustomer('Solís Dairy', 'Real', 3880, '555 0221'),
  buildCustomer('Tilo Insurance', 'Colonia', 1490, '555 0227'),
  buildCustomer('Urban Print', 'Caracas', 2240, '555 0233'),
  buildCustomer('Verde Market', 'Comercio', 1966, '555 0238'),
  buildCustomer('Vista Cinema', 'Rostand', 1580, '555 0245'),
  buildCustomer('Zabala Hotel', 'Alzaibar', 1402, '555 0252'),
];

/** A DemoTicket. The visits below that have `isSharedJob` belong to it. */
export const SHARED_JOB = {
  day: 0,
  customer: 'Zabala Hotel',
  title: 'Move the server rack to the basement',
  description: 'The rack weighs 140 kg, so this takes two people.',
  assignee: 'ana',
  status: 'new',
};

function buildVisit(day, start, plannedMinutes, customer, fields) {
  return { day, start, plannedMinutes, customer, ...fields };
}

/**
 * Each visit is a DemoVisit, which is replayed up to the present unless it has `isNeverStarted`. The manager schedules
 * one that has `isUnseen`. A technician's visits leave time for the drive between them. At any time from 09:00 to 10:00
 * someone is on site, someone is travelling and someone is free.
 */
export const DEMO_TEAM = {
  ana: {
    email: 'ana.ribeiro@example.com',
    displayName: 'Ana Ribeiro',
    visits: [
      buildVisit(0, '08:30', 240, 'Zabala Hotel', { isSharedJob: true }),
      buildVisit(0, '13:30', 180, 'Prado Clinic'),
      buildVisit(1, '09:00', 120, 'Tilo Insurance'),
    ],
  },
  bruno: {
    email: 'bruno.silva@example.com',
    displayName: 'Bruno Silva',
    visits: [
      buildVisit(0, '09:30', 120, 'Solís Dairy'),
      buildVisit(0, '14:00', 120, 'Urban Print'),
      buildVisit(0, '15:00', 120, 'Tilo Insurance', { isNeverStarted: true }),
    ],
  },
  carla: {
    email: 'carla.mendez@example.com',
    displayName: 'Carla Méndez',
    visits: [
      buildVisit(0, '08:00', 45, 'Verde Market'),
      buildVisit(0, '10:00', 120, 'Vista Cinema'),
      buildVisit(0, '16:00', 15, 'Rambla Books', { notes: 'Drop off the repaired scanner.' }),
      buildVisit(2, '13:00', 180, 'Solís Dairy'),
    ],
  },
  dev: {
    email: 'dev.patel@example.com',
    displayName: 'Dev Patel',
    visits: [
      buildVisit(0, '08:30', 240, 'Zabala Hotel', { isSharedJob: true }),
      buildVisit(1, '14:00', 150, 'Urban Print'),
    ],
  },
  elena: {
    email: 'elena.rossi@example.com',
    displayName: 'Elena Rossi',
    visits: [
      buildVisit(0, '08:15', 150, 'Tilo Insurance'),
      buildVisit(0, '12:00', 90, 'Verde Market'),
      buildVisit(1, '08:30', 210, 'Prado Clinic'),
    ],
  },
  jon: {
    email: 'jon.mar@example.com',
    displayName: 'Jon Mar',
    visits: [buildVisit(1, '22:00', 240, 'Vista Cinema', { notes: 'Replace the core switch after the last showing.' })],
  },
  nico: {
    email: 'nico.acosta@example.com',
    displayName: 'Nico Acosta',
    visits: [
      buildVisit(0, '11:00', 120, 'Rambla Books'),
      buildVisit(0, '15:00', 150, 'Solís Dairy'),
      buildVisit(2, '10:00', 90, 'Verde Market'),
    ],
  },
  rosa: {
    email: 'rosa.quiroga@example.com',
    displayName: 'Rosa Quiroga',
    visits: [buildVisit(0, '08:45', 180, 'Urban Print'), buildVisit(1, '10:00', 120, 'Rambla Books')],
  },
  tomas: {
    email: 'tomas.bentos@example.com',
    displayName: 'Tomás Bentos',
    visits: [
      buildVisit(0, '08:00', 50, 'Prado Clinic'),
      buildVisit(0, '15:30', 105, 'Vista Cinema', { isUnseen: true }),
    ],
  },
  yuki: {
    email: 'yuki.tanaka@example.com',
    displayName: 'Yuki Tanaka',
    visits: [buildVisit(0, '13:00', 120, 'Zabala Hotel'), buildVisit(1, '11:00', 180, 'Solís Dairy')],
  },
};
