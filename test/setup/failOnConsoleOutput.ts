import { format } from 'node:util';

const IGNORED_MESSAGES = [
  // react-native-sortables passes dependency arrays to Reanimated hooks, for its web support.
  '[Reanimated] Dependencies should only be used on the web',
  // The test renderer has no native views, so the reorder grid's scroll view gets no ref.
  '[Reanimated] animatedRef is not initialized in useScrollOffset',
];

const messages: string[] = [];

// Throwing from the console method would be swallowed by React and by promise handlers.
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]) => {
    const message = format(...values);
    if (IGNORED_MESSAGES.some((prefix) => message.startsWith(prefix))) return;
    messages.push(String(new Error(`console.${level}: ${message}`).stack));
  };
}

function assertNoConsoleOutput(): void {
  const output = messages.splice(0).join('\n\n');
  if (output !== '') throw new Error(`Unexpected console output:\n${output}`);
}

afterEach(assertNoConsoleOutput);
afterAll(assertNoConsoleOutput);
