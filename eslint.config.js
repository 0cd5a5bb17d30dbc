const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** The top-level folders that each one may import, beside itself. */
const LAYERS = {
  app: ['components', 'hooks', 'lib', 'constants', 'shared'],
  components: ['hooks', 'lib', 'constants', 'shared'],
  hooks: ['lib', 'constants', 'shared'],
  lib: ['constants', 'shared'],
  constants: [],
  shared: [],
  scripts: ['shared'],
  server: ['shared'],
  'server/config': ['shared'],
  'server/rules': ['shared'],
  'server/db': ['server/config', 'server/rules', 'shared'],
  'server/services': ['server/config', 'server/db', 'server/rules', 'shared'],
  'server/http': ['server/db', 'server/services', 'shared'],
  'server/middleware': ['server/config', 'server/db', 'server/http', 'server/services', 'shared'],
};

/** Features follow the data: each may import only those before it. */
const FEATURES = [
  'operations',
  'company',
  'offices',
  'pay-groups',
  'employees',
  'accounts',
  'messages',
  'announcements',
  'schedules',
  'enrolment',
  'profile',
  'punches',
  'time-records',
  'leave',
  'requests',
  'media',
  'attendance',
  'law',
  'pay-items',
  'payroll',
  'imports',
  'reports',
  'privacy',
  'audit',
  'dashboard',
];
const BELOW_FEATURES = ['server/config', 'server/db', 'server/http', 'server/rules', 'server/services', 'shared'];

const importsOnly = (files, allowed) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: '^\\.\\./', message: 'Import other folders through @/.' },
          {
            regex: `^@/(?!(${allowed.join('|')})(/|$))`,
            message: `This layer may import only: ${allowed.join(', ')}.`,
          },
        ],
      },
    ],
  },
});

const forbidden = (files, ...selectors) => ({ files, rules: { 'no-restricted-syntax': ['error', ...selectors] } });

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      // TypeScript checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  importsOnly('index.ts', ['app', 'lib']),
  ...Object.entries(LAYERS).map(([layer, below]) => importsOnly(`${layer}/**`, [layer, ...below])),
  importsOnly('server/features/*/**', BELOW_FEATURES),
  ...FEATURES.map((feature, index) =>
    importsOnly(`server/features/${feature}/**`, [
      ...BELOW_FEATURES,
      ...FEATURES.slice(0, index + 1).map((earlier) => `server/features/${earlier}`),
    ]),
  ),
  forbidden(['app/**', 'components/**', 'hooks/**', 'lib/**'], {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colours live in constants/theme.ts.',
  }),
  forbidden(
    ['server/rules/**'],
    {
      selector:
        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
      message: 'A rule takes the time as an argument.',
    },
    { selector: 'AwaitExpression', message: 'A rule does no I/O.' },
  ),
]);
