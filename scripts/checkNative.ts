// Checks the Android and iOS projects as far as is possible without their SDKs.
// Each check returns its problems; any problem fails the run.

import { checkAndroidProject } from './checkNativeAndroid';
import { checkAutolinking } from './checkNativeAutolinking';
import { checkCarModule } from './checkNativeCarModule';
import { checkIosProject } from './checkNativeIos';
import { checkSyntax } from './checkNativeSyntax';

const CHECKS: Record<string, () => string[]> = {
  'Codegen and car module': checkCarModule,
  'Autolinking, patches and permissions': checkAutolinking,
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Kotlin and Swift syntax': checkSyntax,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'ok    ' : 'FAILED'} ${name}`);
  for (const problem of problems) {
    console.error(`       ${problem}`);
    process.exitCode = 1;
  }
}
