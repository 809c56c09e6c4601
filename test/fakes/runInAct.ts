import type * as TestingLibrary from '@testing-library/react-native';

/** Loads Testing Library on first use, because the fakes also serve tests without React Native. */
export async function runInAct(callback: () => void): Promise<void> {
  const { act } = jest.requireActual<typeof TestingLibrary>('@testing-library/react-native');
  await act(async () => callback());
}
