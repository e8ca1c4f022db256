// Static checks of android/, ios/ and modules/ that need no platform SDK. They compile nothing.
import {
  checkAndroidAssetCopies,
  checkAndroidComponents,
  checkAndroidPermissions,
  checkAndroidResources,
} from './checks/android';
import type { Check } from './checks/files';
import { checkIosResources, checkXcodeProject } from './checks/ios';
import { checkAutolinking, checkCodegen } from './checks/linking';
import {
  checkModuleInterfaces,
  checkReactRoots,
  checkSyntax,
} from './checks/sources';

const CHECKS: Record<string, Check> = {
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android components': checkAndroidComponents,
  'Android permissions': checkAndroidPermissions,
  'Android resources': checkAndroidResources,
  'Android fonts and sounds': checkAndroidAssetCopies,
  'Xcode project': checkXcodeProject,
  'iOS resources': checkIosResources,
  'Kotlin and Swift syntax': checkSyntax,
  'Local module interfaces': checkModuleInterfaces,
  'React roots': checkReactRoots,
};

function runCheck(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
