import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/codegen';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';

/**
 * The declarations that the Kotlin and Objective-C++ billing modules implement. The command line
 * uses the default Java package; only Gradle applies `codegenConfig.android.javaPackageName`.
 */
const EXPECTED_PATHS = {
  android:
    'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeStoreBillingSpec.java',
  ios: 'build/generated/ios/ReactCodegen/OncemoreSpecs/OncemoreSpecs.h',
};

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

for (const [platform, relativePath] of Object.entries(EXPECTED_PATHS)) {
  execFileSync(
    process.execPath,
    [REACT_NATIVE_CLI_PATH, 'codegen', '--platform', platform, '--outputPath', OUTPUT_DIRECTORY],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const expectedPath = `${OUTPUT_DIRECTORY}/${relativePath}`;
  if (!existsSync(expectedPath)) throw new Error(`Codegen did not write ${expectedPath}.`);
  console.log(`${platform}: ${expectedPath}`);
}
