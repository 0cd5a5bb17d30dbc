const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// core-js keeps each built-in before it replaces it. Loaded late, it would keep its own replacement and call it forever.
const coreJs = path.dirname(require.resolve('core-js/package.json'));
const loadedInOrder = Object.fromEntries(
  readdirSync(coreJs, { recursive: true }).map((file) => [path.join(coreJs, file), true]),
);

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// For a quicker start, a module runs when one of its exports is first used. A bare `import './x'` still runs at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList: loadedInOrder } },
});

module.exports = config;
