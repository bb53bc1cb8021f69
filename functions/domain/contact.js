const US_PHONE = /^(?:\+?1)?([2-9]\d{9})$/;
const HAS_SCHEME = /^[a-z][a-z\d+-]*:(?!\d)/i;
const DOMAIN_NAME = /^(?:[^.]+\.)+[a-z][a-z\d-]+$/;

/** "+18655550142" from a US number as people type or paste it, or null. */
export function parsePhone(typed) {
  const match = typed
    .normalize('NFKC')
    .replace(/[\s()./\p{Pd}\p{Cf}]/gu, '')
    .match(US_PHONE);
  return match && `+1${match[1]}`;
}

export function phoneText(phone) {
  return phone.replace(/^\+1(\d{3})(\d{3})/, '($1) $2-');
}

/** A whole http or https address from one as people type it, or null for anything else. */
export function parseWebLink(typed) {
  const text = typed.replace(/\p{Cf}/gu, '').trim();
  const whole = HAS_SCHEME.test(text) ? text : `https://${text}`;
  if (!URL.canParse(whole)) return null;
  const { protocol, username, password, hostname, href } = new URL(whole);
  const isWeb = /^https?:$/.test(protocol) && !username && !password && DOMAIN_NAME.test(hostname);
  return isWeb ? href : null;
}

export function parseSecureLink(typed) {
  const link = parseWebLink(typed);
  return link?.startsWith('https:') ? link : null;
}
