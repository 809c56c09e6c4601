const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { createTransformer } = require('babel-jest');

const toolchainKey = [
  readFileSync(__filename, 'utf8'),
  readFileSync(require.resolve('../../babel.config.js'), 'utf8'),
  ...['@babel/core', '@react-native/babel-preset', 'babel-jest', 'react-native-worklets'].map(
    (packageName) => require(`${packageName}/package.json`).version,
  ),
].join('\0');

/**
 * babel-jest's own key includes absolute paths and the whole Jest configuration, so a new checkout
 * or a changed Jest option would transform all of React Native again.
 */
function getCacheKey(sourceText, sourcePath, { config, instrument }) {
  // Coverage instrumentation embeds the absolute path in its output.
  const keyPath = instrument ? sourcePath : path.relative(config.rootDir, sourcePath);
  return createHash('sha1').update([toolchainKey, keyPath, sourceText].join('\0')).digest('hex');
}

const { canInstrument, process } = createTransformer();

module.exports = { canInstrument, process, getCacheKey };
