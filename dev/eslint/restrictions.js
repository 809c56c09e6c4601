// Options for ESLint's no-restricted-* rules in src/.

const NOT_IN_HERMES = 'Hermes does not implement this.';

const hermesSyntax = [
  'MemberExpression[property.name=/^to(Sorted|Reversed|Spliced)$/]',
  "MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
  "MemberExpression[object.name='Array'][property.name='fromAsync']",
  "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat|getCanonicalLocales)$/]",
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!=/^(next|then|catch)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: NOT_IN_HERMES }));

const typedArraySyntax = {
  selector:
    ":matches(NewExpression[callee.name=/\\dArray$/], CallExpression[callee.object.name=/\\dArray$/]) > :matches([callee.property.name=/^(keys|values)$/][arguments.length=0], [callee.name='Set'])",
  message: 'On Hermes, a typed array made from an iterator or a Set is empty. Pass an array.',
};

const browserSyntax = [
  "BinaryExpression[left.object.name='Platform'][right.value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
].map((selector) => ({ selector, message: 'src/ runs on phones. Adapt the preview in dev/.' }));

const inlineStyleSyntax = {
  selector: 'JSXAttribute[name.name=/^style$|Style$/] ObjectExpression > Property > Literal.value',
  message: 'Move constant style values to StyleSheet.create or createThemedStyles.',
};

const colorSyntax = [
  'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|^(rgb|hsl)a?\\(/i]',
  'TemplateElement[value.raw=/[\\s:"]#([0-9a-f]{3}|[0-9a-f]{6})\\b|(rgb|hsl)a?\\(/i]',
  ':matches(Property[key.name=/color$/i], JSXAttribute[name.name=/color$|^fill$|^stroke$/i]) > Literal[value=/^(white|black|gray|red|blue)$/]',
].map((selector) => ({ selector, message: 'Color literals belong in src/theme.' }));

const unavailableGlobals = [
  ...['structuredClone', 'TextDecoder', 'crypto', 'Temporal', 'Iterator', 'Buffer'].map((name) => ({
    name,
    message: NOT_IN_HERMES,
  })),
  ...[
    'window',
    'document',
    'navigator',
    'location',
    'history',
    'localStorage',
    'sessionStorage',
    'indexedDB',
  ].map((name) => ({ name, message: 'A phone has no DOM.' })),
];

const bundleImports = [
  {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'The barrel adds 1.8 MB. Import lucide-react-native/icons/<name>.',
  },
  { regex: '^(react-dom|react-native-web|node:.*)(/|$)', message: 'This does not run on a phone.' },
];

const nativeImports = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native imports this package. Use the interface in src/services.',
};

module.exports = {
  phoneSyntax: [...hermesSyntax, typedArraySyntax, ...browserSyntax, inlineStyleSyntax],
  colorSyntax,
  unavailableGlobals,
  bundleImports,
  nativeImports,
};
