const SMTP_AUTHENTICATION_REQUIRED = 530;
const REFUSAL_REASONS_BY_COMMAND = { 'RCPT TO': 'address_refused', DATA: 'message_refused' };

/**
 * A refused login or sender is the server's configuration, which the operator can still correct.
 * @returns {'address_refused'|'message_refused'|undefined} why repeating the mail is pointless, if it is
 */
export function findRefusalReason({ responseCode, command }) {
  const isPermanent = responseCode >= 500 && responseCode !== SMTP_AUTHENTICATION_REQUIRED;
  return isPermanent ? REFUSAL_REASONS_BY_COMMAND[command] : undefined;
}

/** Whether the mail server has put off this one mail, as greylisting does, and can still take others. */
export function isDeferral({ responseCode, command }) {
  return responseCode < 500 && command in REFUSAL_REASONS_BY_COMMAND;
}
