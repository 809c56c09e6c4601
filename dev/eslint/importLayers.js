const path = require('node:path');

/** The entries of src/, highest first. A layer imports only itself and the layers after it. */
const LAYERS = [
  'App',
  'native',
  'navigation',
  'screens',
  'features',
  'components',
  'theme',
  'sync',
  'state',
  'storage',
  'api',
  'services',
  'domain',
];

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
// The app reads its version from this file.
const APP_JSON_PATH = path.resolve(__dirname, '../../app.json');

/** Returns the first path segment below src/ without its extension, or `..` for a path outside. */
function getLayer(filePath) {
  const [segment] = path.relative(SOURCE_DIRECTORY, filePath).split(path.sep);
  return segment.replace(/\.tsx?$/, '');
}

function resolveImport(specifier, importerPath) {
  if (specifier.startsWith('@/')) return path.join(SOURCE_DIRECTORY, specifier.slice(2));
  return specifier.startsWith('.') ? path.resolve(path.dirname(importerPath), specifier) : null;
}

function findViolation(importer, imported, isTypeImport) {
  if (importer === imported) return null;
  if (!LAYERS.includes(importer) || !LAYERS.includes(imported)) return 'unknownLayer';
  if (imported === 'native') return 'native';
  if (importer === 'components') return imported === 'theme' ? null : 'components';
  if (imported === 'navigation' && isTypeImport) return null;
  return LAYERS.indexOf(imported) < LAYERS.indexOf(importer) ? 'upward' : null;
}

module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      unknownLayer: 'src/ imports only between the layers listed in dev/eslint/importLayers.js.',
      native: 'Only index.js imports src/native. Use the interface in src/services.',
      components: 'src/components imports only src/theme.',
      upward: 'src/{{importer}} cannot import the higher layer src/{{imported}}.',
    },
  },
  create(context) {
    function checkImport(node) {
      if (typeof node.source?.value !== 'string') return;
      const importedPath = resolveImport(node.source.value, context.filename);
      if (importedPath === null || importedPath === APP_JSON_PATH) return;
      const importer = getLayer(context.filename);
      const imported = getLayer(importedPath);
      const messageId = findViolation(importer, imported, node.importKind === 'type');
      if (messageId) context.report({ node: node.source, messageId, data: { importer, imported } });
    }
    return {
      ImportDeclaration: checkImport,
      ImportExpression: checkImport,
      ExportNamedDeclaration: checkImport,
      ExportAllDeclaration: checkImport,
    };
  },
};
