import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_SOUNDS } from '../../src/domain/settings';
import {
  findAll,
  listFiles,
  readText,
  readXml,
  reportMissing,
  type Check,
} from './files';
import { getLinkedPackages } from './linking';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const ADAPTER_PATTERN = 'src/services/native/*.ts';

const getNames = (filePath: string, tagName: string) =>
  [...readXml(filePath).getElementsByTagName(tagName)].map(
    element => element.getAttribute('android:name')!,
  );

/** Resources as "type/name". */
function getResources(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(filePath).name}`];
  }
  return [...readXml(filePath).getElementsByTagName('*')].map(
    element => `${element.tagName}/${element.getAttribute('name')}`,
  );
}

export const checkAndroidResources: Check = () => {
  const xmlFiles = listFiles('android/*.xml');
  xmlFiles.forEach(readXml);
  const adapterSource = listFiles(ADAPTER_PATTERN).map(readText).join('\n');
  const references = [
    // AppCompat supplies the resources whose names start with "abc_".
    ...findAll(
      xmlFiles.map(readText).join('\n'),
      /[">]@(\w+\/(?!abc_)[\w.]+)/g,
    ),
    ...findAll(adapterSource, /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
    ...ALARM_SOUNDS.map(sound => `raw/${sound}`),
  ];
  return reportMissing(
    references,
    listFiles(`${MAIN_DIRECTORY}/res`).flatMap(getResources),
    'the Android resources',
  );
};

export const checkAndroidAssetCopies: Check = () =>
  [
    ...listFiles('assets/fonts/*.ttf').map(file => ({
      file,
      directory: 'assets/fonts',
    })),
    ...ALARM_SOUNDS.map(sound => ({
      file: `assets/sounds/${sound}.wav`,
      directory: 'res/raw',
    })),
  ].flatMap(({ file, directory }) => {
    const copy = path.join(MAIN_DIRECTORY, directory, path.basename(file));
    return existsSync(copy) && readFileSync(copy).equals(readFileSync(file))
      ? []
      : [`${copy} is not a copy of ${file}`];
  });

export const checkAndroidComponents: Check = () => {
  const declared = ['application', 'activity'].flatMap(tagName =>
    getNames(MANIFEST_PATH, tagName),
  );
  const classes = listFiles(`${MAIN_DIRECTORY}/*.kt`).map(
    file => `.${path.parse(file).name}`,
  );
  const launched = findAll(
    listFiles(ADAPTER_PATTERN).map(readText).join('\n'),
    /'app\.suppertide(\.\w+)'/g,
  );
  return [
    ...reportMissing(declared, classes, 'the Kotlin sources'),
    ...reportMissing(launched, declared, MANIFEST_PATH),
  ];
};

/** The app's manifest must declare or remove each permission that a library would merge in. */
export const checkAndroidPermissions: Check = () => {
  const reviewed = getNames(MANIFEST_PATH, 'uses-permission');
  return getLinkedPackages('android').flatMap(name => {
    const manifestPath = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
    const permissions = existsSync(manifestPath)
      ? getNames(manifestPath, 'uses-permission')
      : [];
    return reportMissing(
      permissions,
      reviewed,
      `${MANIFEST_PATH} (${name} requests it)`,
    );
  });
};
