import compatibility from '@mdn/browser-compat-data';
import { parse } from 'acorn';
import { simple as visit } from 'acorn-walk';

const OLDEST = { safari_ios: 15.3, chrome_android: 96 };

const { api, javascript } = compatibility;

const isInOldest = ({ __compat }) =>
  Object.entries(OLDEST).every(([browser, version]) =>
    [__compat.support[browser]]
      .flat()
      .some(
        ({ version_added, prefix, flags, alternative_name }) =>
          !prefix && !flags && !alternative_name && parseFloat(String(version_added).replace('≤', '')) <= version,
      ),
  );

/** MDN also lists events, options and behaviours, under names with underscores. */
const featuresOf = (owner) =>
  Object.entries(owner)
    .map(([name, feature]) => [name.replace(/_static$/, ''), feature])
    .filter(([name, feature]) => feature.__compat && /^[a-z\d]+$/i.test(name));

const presentIn = (owner) => featuresOf(owner).flatMap(([name, feature]) => (isInOldest(feature) ? name : []));

/** A new static can share its name with an old method, as `Response.json` does. */
function missingFrom(owner) {
  const present = presentIn(owner);
  return featuresOf(owner).flatMap(([name]) => (present.includes(name) ? [] : name));
}

const everything = { ...api, ...javascript.builtins };

/** What Safari 15.3 or Chromium 96 lacks, by MDN's data: globals, and the members of each global that both have. */
export const MISSING = {
  globals: [...missingFrom(everything), ...missingFrom(api.Window)],
  members: Object.fromEntries(
    featuresOf(everything)
      .filter(([, feature]) => isInOldest(feature))
      .map(([name, feature]) => [name, missingFrom(feature)]),
  ),
};

/** For `addInitScript`, with `MISSING`. */
export function removeBuiltIns({ globals, members }) {
  for (const [owner, names] of Object.entries(members))
    for (const name of names)
      for (const holder of [globalThis[owner], globalThis[owner]?.prototype])
        if (holder instanceof Object) Reflect.deleteProperty(holder, name);
  for (const name of globals) Reflect.deleteProperty(globalThis, name);
}

const OWNERS = { navigator: 'Navigator', document: 'Document', crypto: 'Crypto', performance: 'Performance' };
const GLOBAL_OBJECTS = ['window', 'globalThis', 'self'];

/** A script doesn't say whose method it calls, so only a name that no older built-in has can be told. */
const olderMethods = new Set(featuresOf(javascript.builtins).flatMap(([, owner]) => presentIn(owner)));
const newerMethods = new Set(
  ['Array', 'String', 'Set', 'Map', 'ArrayBuffer', 'AbortSignal', 'HTMLInputElement']
    .flatMap((owner) => MISSING.members[owner])
    .filter((name) => !olderMethods.has(name)),
);

/** The syntax and built-ins in a script that are too new. Syntax from after 2022 makes it throw. */
export function findTooNew(script) {
  const found = new Set();
  const globals = new Set(MISSING.globals);
  const checkPattern = (text) => /\(\?<[=!]/.test(text) && found.add('lookbehind');
  visit(parse(script, { ecmaVersion: 2022 }), {
    StaticBlock: () => found.add('static block'),
    Literal: ({ raw }) => checkPattern(raw),
    TemplateElement: ({ value }) => checkPattern(value.raw),
    Identifier: ({ name }) => globals.has(name) && found.add(name),
    CallExpression: ({ callee: { property } }) => newerMethods.has(property?.name) && found.add(`.${property.name}()`),
    MemberExpression({ object, property: { name }, computed }) {
      const holder = object.name ?? object.property?.name;
      if (computed) return;
      if (GLOBAL_OBJECTS.includes(holder) && globals.has(name)) found.add(name);
      if (MISSING.members[OWNERS[holder] ?? holder]?.includes?.(name)) found.add(`${holder}.${name}`);
    },
  });
  return [...found];
}
