export const DEMO_DESK_NAME = 'Northside IT';
const EMPTY_DESK_NAME = 'Quayside Systems';

export const TEST_LOGINS = {
  sam: {
    email: 'sam@example.com',
    displayName: 'Sam Okoro',
    role: 'technician',
    deskName: DEMO_DESK_NAME,
    description: 'Technician with four visits today',
  },
  lucia: {
    email: 'lucia@example.com',
    displayName: 'Lucía Ferreira',
    role: 'technician',
    deskName: DEMO_DESK_NAME,
    description: 'Second technician',
  },
  maya: {
    email: 'maya@example.com',
    displayName: 'Maya Reyes',
    role: 'manager',
    deskName: DEMO_DESK_NAME,
    description: 'Manager who triages and schedules',
  },
  alex: {
    email: 'alex@example.com',
    displayName: 'Alex Novak',
    role: 'manager',
    deskName: EMPTY_DESK_NAME,
    description: 'First run: an empty desk, not linked yet',
  },
};
