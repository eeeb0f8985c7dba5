/** Groups the digits of an Egyptian mobile in E.164 with no-break spaces: +20 100 000 0001. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+20)(\d{3})(\d{3})(\d{4})$/, '$1\u00a0$2\u00a0$3\u00a0$4');
}
