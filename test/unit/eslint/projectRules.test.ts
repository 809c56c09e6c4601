import path from 'node:path';

import { Linter, type Rule, RuleTester } from 'eslint';
import { parser } from 'typescript-eslint';

const importLayers = jest.requireActual<Rule.RuleModule>('../../../dev/eslint/importLayers');
const noUnusedStyles = jest.requireActual<Rule.RuleModule>('../../../dev/eslint/noUnusedStyles');
const { phoneSyntax } = jest.requireActual<{ phoneSyntax: object[] }>(
  '../../../dev/eslint/restrictions',
);

const ruleTester = new RuleTester({ languageOptions: { parser } });

function createCase(sourcePath: string, code: string): RuleTester.ValidTestCase {
  const filename = path.resolve(__dirname, '../../../src', sourcePath);
  return { name: `${sourcePath}: ${code}`, filename, code };
}

function createInvalidCase(
  sourcePath: string,
  code: string,
  messageId: string,
): RuleTester.InvalidTestCase {
  return { ...createCase(sourcePath, code), errors: [{ messageId }] };
}

ruleTester.run('import-layers', importLayers, {
  valid: [
    createCase('screens/a.ts', "import '@/state/b';"),
    createCase('components/a.ts', "import '@/theme/b';"),
    createCase('features/shelf/a.ts', "import '../navigation/b';"),
    createCase('features/a.ts', "import type { B } from '@/navigation/b';"),
  ],
  invalid: [
    createInvalidCase('domain/a.ts', "import '../state/b';", 'upward'),
    createInvalidCase('features/a.ts', "import { b } from '@/navigation/b';", 'upward'),
    createInvalidCase('App.tsx', "import '@/native/b';", 'native'),
    createInvalidCase('components/a.ts', "export { b } from '@/domain/b';", 'components'),
    createInvalidCase('state/a.ts', "import('../../dev/b');", 'unknownLayer'),
  ],
});

ruleTester.run('no-unused-styles', noUnusedStyles, {
  valid: [
    'const styles = StyleSheet.create({ row: {} }); styles.row;',
    'const styles = StyleSheet.create({ row: {} }); styles[variant];',
  ],
  invalid: [
    { code: 'const styles = StyleSheet.create({ row: {} });', errors: [{ messageId: 'unused' }] },
    {
      code: 'const useStyles = createThemedStyles(() => ({ row: {} }));',
      errors: [{ messageId: 'unused' }],
    },
  ],
});

test.each([
  ['new Float64Array(map.keys())', 1],
  ['Uint8Array.from(new Set(bytes))', 1],
  ['new Float64Array([...map.keys()])', 0],
  ['new Float64Array(Object.values(counts))', 0],
])('%s has %i errors under the rules for Hermes', (code, errorCount) => {
  const messages = new Linter().verify(code, {
    rules: { 'no-restricted-syntax': ['error', ...phoneSyntax] },
  });

  expect(messages).toHaveLength(errorCount);
});
