/** Imports point down the layout in docs/architecture.md, and never in a circle. */
const tests = '__tests__';
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: tests },
  to: { path: to },
});

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'core-needs-no-node',
      severity: 'error',
      from: { path: '^core/', pathNot: tests },
      to: { dependencyTypes: ['core'] },
    },
    forbid(
      'core-stands-alone',
      '^core/',
      '^(app|src|server)/|node_modules/(react|expo|kysely|pg|fastify)',
    ),
    forbid('server-knows-no-app', '^server/', '^(app|src)/'),
    forbid('platform-knows-no-area', '^server/platform/', '^server/(?!platform/)'),
    forbid('areas-know-no-command', '^server/(?!cli/)', '^server/cli/'),
    forbid('app-knows-no-server', '^(app|src)/', '^server/'),
    forbid('product-knows-no-tooling', '^(app|src|core|server)/', '^(testing|e2e|bench|scripts)/'),
    forbid('routes-only-name-screens', '^app/', '^src/(?!screens/)'),
    forbid('nothing-imports-routes', '^src/', '^app/'),
    forbid('only-screens-import-screens', '^src/(?!screens/)', '^src/screens/'),
    forbid('api-knows-no-components', '^src/(api|navigation)/', '^src/components/'),
    forbid('device-knows-no-api', '^src/device/', '^src/(api|components|navigation)/'),
    forbid(
      'foundations-stand-alone',
      '^src/(theme|i18n|storage)/',
      '^src/(api|components|device|navigation)/',
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
  },
};
