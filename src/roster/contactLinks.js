// Links that open the phone's dialler, messages and mail. Nothing but the number or the address gets into them.

/** The first number in the text, without an extension, a note, or the "(0)" that follows some country codes. */
function diallable(phone) {
  const [number = ''] = phone.match(/\+?[\d(][\d\s().-]*(\/\s*\d[\d\s.-]*)?/) ?? [];
  // A slash after a short area code is punctuation; after a whole number it starts another.
  const [first] = number.split('/');
  const chosen = first.replace(/\D/g, '').length > 6 ? first : number;
  const digits = (chosen.startsWith('+') ? chosen.replace('(0)', '') : chosen).replace(/[^\d+]/g, '');
  return digits.length >= 3 ? digits : null;
}

/** { call, text, email }, each a link or null. */
export function contactLinks({ phone, email }) {
  const number = phone && diallable(phone.replace(/^\((\+\d+)\)/, '$1'));
  return {
    call: number ? `tel:${number}` : null,
    text: number ? `sms:${number}` : null,
    email: email ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null,
  };
}
