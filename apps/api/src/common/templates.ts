import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({
  views: fileURLToPath(new URL('../../templates', import.meta.url)),
  cache: true,
});

/** Fills `apps/api/templates/<name>.eta`, which reads `data` as `it`. `<%= %>` escapes HTML. */
export const render = (name: string, data: object) => eta.render(name, data);
