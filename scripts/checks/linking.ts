import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles, readJson, reportMissing, type Check } from './files';

const ML_KIT = '@react-native-ml-kit/text-recognition';

const runNode = (...nodeArguments: string[]) =>
  execFileSync(process.execPath, nodeArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
  });

const runAutolinking = (command: string, platform: string) =>
  JSON.parse(
    runNode(
      'node_modules/expo/bin/autolinking',
      command,
      '--platform',
      platform,
      '--json',
    ),
  );

/** Runs the two commands that Gradle and CocoaPods run. */
export function getLinkedPackages(platform: 'android' | 'ios'): string[] {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map((module: { packageName: string }) => module.packageName),
  ];
}

export const checkAutolinking: Check = () => {
  const dependencies = Object.keys(readJson('package.json').dependencies);
  const localModules = listFiles('modules/*/expo-module.config.json').map(
    file => path.basename(path.dirname(file)),
  );
  return (['android', 'ios'] as const).flatMap(platform => {
    const expected = [
      ...dependencies.filter(name =>
        existsSync(`node_modules/${name}/android/build.gradle`),
      ),
      ...localModules.filter(name => existsSync(`modules/${name}/${platform}`)),
    ].filter(name => platform === 'android' || name !== ML_KIT);
    const linked = getLinkedPackages(platform);
    return [
      ...reportMissing(expected, linked, `${platform} autolinking`),
      ...(platform === 'ios' && linked.includes(ML_KIT)
        ? [`${ML_KIT} must not be linked on iOS`]
        : []),
    ];
  });
};

export const checkCodegen: Check = () => {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'suppertide-codegen-'),
  );
  try {
    runNode(
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path',
      '.',
      '--targetPlatform',
      'all',
      '--outputPath',
      outputDirectory,
    );
    const generated = readdirSync(outputDirectory, {
      recursive: true,
      encoding: 'utf8',
    }).map(file => path.parse(file).name);
    const libraries = Object.keys(readJson('package.json').dependencies)
      .filter(name => name !== 'react-native')
      .flatMap(
        name =>
          readJson(`node_modules/${name}/package.json`).codegenConfig?.name ??
          [],
      );
    return reportMissing(libraries, generated, 'the codegen output');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
};
