const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const TESTS = '(^|/)test/';

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid(
      'product-stands-alone',
      { path: '^(apps|packages)/', pathNot: TESTS },
      { path: ['^(dev|bench|scripts)/', TESTS], pathNot: 'node_modules' },
    ),
    forbid('packages-know-no-app', { path: '^packages/', pathNot: TESTS }, { path: '^apps/' }),
    forbid('server-knows-no-screen', { path: '^apps/api/src' }, { path: '^apps/(mobile|web)/' }),
    forbid(
      'screens-know-no-server',
      { path: '^apps/(mobile|web)/', pathNot: TESTS },
      { path: '^apps/api/' },
    ),
    forbid('phone-knows-no-web', { path: '^apps/mobile/' }, { path: '^apps/web/' }),
    forbid(
      'phone-services-are-handed-in',
      { path: '^apps/(web/|mobile/(src|app)/)', pathNot: '/services/phone/' },
      { path: '^apps/mobile/src/services/phone/' },
    ),
    forbid(
      'optimiser-stands-alone',
      { path: '^packages/optimiser/src' },
      { pathNot: '^packages/optimiser/src' },
    ),
    forbid(
      'rules-are-pure',
      { path: '^apps/api/src/domain/' },
      {
        path: ['^apps/api/src/(?!domain/)', 'node_modules/(@nestjs|drizzle-orm|pg)/'],
        dependencyTypesNot: ['type-only'],
      },
    ),
    forbid(
      'only-repositories-query',
      { path: '^apps/api/src/modules/.*\\.(controller|service|use-case)\\.ts$' },
      { path: 'node_modules/drizzle-orm/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages|dev)/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['source', 'import', 'require', 'default'],
    },
  },
};
