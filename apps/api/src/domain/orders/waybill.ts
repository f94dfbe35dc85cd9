/**
 * Each company starts from a six-digit number of its own, so that a waybill neither tells customers
 * how many orders it has had nor looks like that of another company with the same prefix.
 */
export function waybillFor(company: { id: string; waybillPrefix: string }, orderNumber: number) {
  const start = 100_000 + (parseInt(company.id.slice(0, 8), 16) % 400_000);
  return `${company.waybillPrefix}${start + orderNumber}`;
}
