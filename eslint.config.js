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
  'server/db': ['server/config', 'shared'],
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
  'law',
  'employees',
  'accounts',
  'access',
  'messages',
  'schedules',
  'announcements',
  'enrolment',
  'profile',
  'remote-work',
  'time-records',
  'punches',
  'store-review',
  'kiosks',
  'leave',
  'requests',
  'media',
  'attendance',
  'timesheets',
  'pay-catalogue',
  'wage-raises',
  'pay-items',
  'cash-requests',
  'sss-benefits',
  'service-charges',
  'payroll',
  'schedule-requests',
  'roster-board',
  'terminals',
  'imports',
  'undo',
  'reports',
  'privacy',
  'audit',
  'dashboard',
];
const BELOW_FEATURES = ['server/config', 'server/db', 'server/http', 'server/rules', 'server/services', 'shared'];

const importsOnly = (files, allowed, ...morePatterns) => ({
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
          ...morePatterns,
        ],
      },
    ],
  },
});

const forbidden = (files, ...selectors) => ({ files, rules: { 'no-restricted-syntax': ['error', ...selectors] } });

const APP_FILES = ['app/**', 'components/**', 'hooks/**', 'lib/**'];
const NOT_ON_PHONES = 'Hermes or React Native may lack this, and neither a browser nor jest would show it.';
const missingOnPhones = (object, properties) =>
  properties.map((property) => ({ ...object, property, message: NOT_ON_PHONES }));

const runsOnPhones = {
  files: [...APP_FILES, 'constants/**', 'shared/**'],
  ignores: ['**/*.web.*'],
  rules: {
    'no-restricted-properties': [
      'error',
      ...missingOnPhones({}, ['toSorted', 'toReversed', 'toSpliced', 'fromAsync', 'withResolvers', 'toWellFormed']),
      ...missingOnPhones({}, ['difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom']),
      ...missingOnPhones({}, ['toLocaleDateString', 'toLocaleTimeString']),
      ...missingOnPhones({ allowObjects: ['z'] }, ['union', 'intersection']),
      ...['Object', 'Map'].flatMap((object) => missingOnPhones({ object }, ['groupBy'])),
      ...missingOnPhones({ object: 'AbortSignal' }, ['timeout', 'any']),
    ],
    'no-restricted-globals': [
      'error',
      ...[
        'Intl',
        'Temporal',
        'Iterator',
        'Buffer',
        'crypto',
        'localStorage',
        'sessionStorage',
        'location',
        'history',
        'confirm',
        'EventSource',
      ].map((name) => ({ name, message: NOT_ON_PHONES })),
    ],
  },
};

const ITERATOR_HELPERS = {
  selector:
    'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name="matchAll"])',
  message: `Spread the iterator into an array first. ${NOT_ON_PHONES}`,
};

const WORDED_TOO_EARLY = {
  selector: 'CallExpression[callee.name=/^(t|plural)$/]:not(:function *)',
  message: 'This is worded before its reader is known. Mark it with `translatable`, and call `t` where it is shown.',
};

const IN_THE_APP = [
  ITERATOR_HELPERS,
  WORDED_TOO_EARLY,
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Colours live in constants/theme.ts.',
  },
  {
    selector:
      'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
    message: 'A phone draws text only inside a Text.',
  },
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"] > .left[property.name=/^(length|size|count|total)$/]',
    message: 'This renders 0. Compare it with 0.',
  },
];

const TRANSLATED_SCREENS = ['app/{auth,employee,kiosk}/**', 'components/{form,payslip,punch,requests,time,ui}/**'];
const ONLY_FOR_STAFF = ['components/form/guided-form.tsx'];
const UNTRANSLATED =
  ':not(CallExpression[callee.name=/^(t|plural|translatable|navigate)$/] *, Property > .key, BinaryExpression[operator=/=/] > *, JSXAttribute[name.name="key"] *, Property[key.name=/^(font|boxShadow)$/] *)';
const HOLDS_WORDS = '/(label|title|message|detail|hint|eyebrow|advice|note|placeholder)$/i';
const BARE_TEXT = [
  'JSXText[value=/[a-z]{2}/]:not([value=/^\\s*Tapat\\s*$/])',
  `Literal[value=/^[A-Z].* [a-z]/]${UNTRANSLATED}`,
  `TemplateElement[value.cooked=/[A-Za-z][a-z][.,:]? | [a-z]{2}/]${UNTRANSLATED}`,
  `:matches(JSXAttribute[name.name=${HOLDS_WORDS}], Property[key.name=${HOLDS_WORDS}], JSXElement[openingElement.name.name="Text"]) Literal[value=/^[A-Z]/]${UNTRANSLATED}`,
  'CallExpression[callee.name="countOf"]',
].map((selector) => ({
  selector,
  message: 'Employees read this. Word it with `t` or `plural`: see docs/languages.md.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'test-results'] },
  // Expo's preset doesn't name this extension.
  { files: ['*.mts'] },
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
  importsOnly('server/rules/**', ['server/rules', 'shared'], {
    regex: '^(?!@/|\\.|zod$)',
    message: 'A rule does no I/O, so it needs no package but zod.',
  }),
  importsOnly('server/features/*/**', BELOW_FEATURES),
  ...FEATURES.map((feature, index) =>
    importsOnly(`server/features/${feature}/**`, [
      ...BELOW_FEATURES,
      ...FEATURES.slice(0, index + 1).map((earlier) => `server/features/${earlier}`),
    ]),
  ),
  // The simulation judges the rules, so it may not use them.
  importsOnly('test/simulation/**', ['dev', 'server/db/schema', 'shared(?!/attendance)', 'test']),
  importsOnly('test/simulation/{truth,invariants}/**', [
    'dev/random',
    'shared/(api/payslips|calendar|collections|company-time|format|money|pay-calendar)',
    'test/simulation/(truth|words)',
  ]),
  runsOnPhones,
  forbidden(['server/**'], WORDED_TOO_EARLY),
  forbidden(['shared/**'], ITERATOR_HELPERS, WORDED_TOO_EARLY),
  forbidden(APP_FILES, ...IN_THE_APP),
  { ...forbidden(TRANSLATED_SCREENS, ...IN_THE_APP, ...BARE_TEXT), ignores: ONLY_FOR_STAFF },
  forbidden(
    ['server/rules/**'],
    WORDED_TOO_EARLY,
    {
      selector:
        "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
      message: 'A rule takes the time as an argument.',
    },
    {
      selector: "AwaitExpression, MemberExpression:matches([object.name='process'], [property.name='random'])",
      message: 'A rule depends only on its arguments.',
    },
  ),
]);
