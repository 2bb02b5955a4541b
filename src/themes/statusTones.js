export const TICKET_STATUS_TONES = {
  new: 'violet',
  open: 'blue',
  in_progress: 'teal',
  on_hold: 'amber',
  resolved: 'green',
  closed: 'gray',
};

export const VISIT_STATUS_TONES = {
  scheduled: 'blue',
  travelling: 'amber',
  on_site: 'teal',
  completed: 'green',
  cancelled: 'gray',
};

export const PRIORITY_TONES = { low: 'gray', normal: 'gray', high: 'amber', urgent: 'red' };
