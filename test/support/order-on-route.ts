import type { TestCompany } from './company.ts';
import { createOrder } from './orders.ts';
import { assignedRoute } from './routes.ts';

/** The company, with one order on a route that its driver has yet to start. */
export async function orderOnRoute(
  company: TestCompany,
  fields?: Parameters<typeof createOrder>[1],
) {
  const order = await createOrder(company.dispatcher, fields);
  const route = await assignedRoute(company, [order]);
  return { ...company, order, route, params: { id: route.id } };
}
