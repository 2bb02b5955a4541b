const PARTICLE_PATTERN = /^(and|de|del|el|la|las|los|of|the|van|von|y)$/;

/** Returns the first letters of the first two words of `name`, in upper case. Particles after the first are skipped. */
export function formatInitials(name) {
  const words = name
    .split(/\s+/)
    .map((word) => word.replace(/^[^0-9A-Za-z\u00c0-\uffff]+/, ''))
    .filter(Boolean);
  return words
    .filter((word, index) => index === 0 || !PARTICLE_PATTERN.test(word))
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}

export function createTextFormatters({ t }) {
  function formatTicketNumber(number) {
    return number ? `#${number}` : t('syncState.pending');
  }

  function formatTicketLabel({ number, title }) {
    return number ? `#${number} ${title}` : title;
  }

  function formatCustomerInUse({ ticketCount, visitCount }) {
    const tickets = ticketCount > 0 && t('counts.tickets', { count: ticketCount });
    const visits = visitCount > 0 && t('counts.visits', { count: visitCount });
    const records = tickets && visits ? t('counts.pair', { first: tickets, second: visits }) : tickets || visits;
    return t('errors.customer_in_use', { records: records || t('counts.ticketsOrVisits') });
  }

  /** Returns the user's text for `error.code` and `error.details`. `error.message` is never shown. */
  function formatError(error) {
    const details = error?.details ?? {};
    if (error?.code === 'customer_in_use') {
      return formatCustomerInUse(details);
    }
    if (error?.code === 'manager_required' && (details.contractCount || details.planCount)) {
      return t('errors.customerHasContracts');
    }
    if (error?.code === 'rate_limited' && details.retryAfterSeconds) {
      return t('errors.rateLimitedFor', { count: Math.ceil(details.retryAfterSeconds / 60) });
    }
    return t([`errors.${error?.code}`, 'errors.unknown']);
  }

  return { formatTicketNumber, formatTicketLabel, formatError };
}
