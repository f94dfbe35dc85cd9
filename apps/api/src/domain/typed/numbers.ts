/**
 * What a number may mean, typed the Romanian or the English way: "1.250" is 1.25 or 1250, in that
 * order. Empty if it is no number.
 */
export function readingsOf(typed: string): number[] {
  const digits = typed.replace(/(?<=\d)[\s'’](?=\d{3}\b)/g, '');
  const readings = [];
  if (/^[+-]?(\d+|\d*[.,]\d+)(e[+-]?\d+)?$/.test(digits)) readings.push(digits.replace(',', '.'));
  if (/^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(digits)) readings.push(digits.replaceAll(',', ''));
  if (/^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/.test(digits))
    readings.push(digits.replaceAll('.', '').replace(',', '.'));
  return readings.map(Number);
}
