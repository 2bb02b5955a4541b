export const DEMO_CHECKLISTS = [
  { name: 'Printer service', tasks: ['Clean the rollers', 'Update the firmware', 'Print a test page'] },
  {
    name: 'Server room check',
    tasks: ['Measure the intake temperature', 'Check the fans', 'Check the drain line', 'Test the rack alarm'],
  },
  {
    name: 'New workstation',
    tasks: ['Install updates', 'Join the network', 'Set up email', 'Add the printers', 'Turn on backups'],
  },
  { name: 'Wi-Fi survey', tasks: ['Measure the signal in each room', 'Check for interference', 'Note the channels'] },
];

export const DEMO_PRICE_ITEMS = [
  { description: 'Cat 6 patch cable, 0.5 m', unitPrice: '3.25' },
  { description: 'Cat 6 patch cable, 3 m', unitPrice: '12.50' },
  { description: 'Cat 6 cable, per metre', unitPrice: '1.20' },
  { description: 'Ceiling access point', unitPrice: '139.00' },
  { description: 'Outdoor access point', unitPrice: '189.00' },
  { description: '24-port PoE switch', unitPrice: '412.00' },
  { description: 'Condenser fan', unitPrice: '68.50' },
  { description: 'Air filter', unitPrice: '12.00' },
  { description: 'HDMI cable, 10 m', unitPrice: '27.50' },
  { description: '90 W power adapter', unitPrice: '54.90' },
  { description: 'Toner cartridge, black', unitPrice: '74.00' },
  { description: 'UPS battery, 12 V 18 Ah', unitPrice: '64.50' },
];
