const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

function getCanonicalMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.toLowerCase().split('@');
  const untaggedPart = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${untaggedPart.replace(/\./g, '')}@gmail.com`
    : `${untaggedPart}@${domain}`;
}

/** Ignores case, a `+tag`, and the dots in a Gmail address. */
export function isSameMailbox(firstEmail: string, secondEmail: string): boolean {
  return getCanonicalMailbox(firstEmail) === getCanonicalMailbox(secondEmail);
}

/** Turns "maria@example.net" into "m•••@example.net". */
export function maskEmail(email: string): string {
  return email.replace(/^(.)[^@]*/, '$1•••');
}
