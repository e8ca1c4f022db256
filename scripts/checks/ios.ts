import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { ALARM_SOUNDS } from '../../src/domain/settings';
import {
  findAll,
  listFiles,
  readJson,
  readText,
  readXml,
  reportMissing,
  type Check,
} from './files';

const PROJECT_PATH = 'ios/Suppertide.xcodeproj/project.pbxproj';
const INFO_PATH = 'ios/Suppertide/Info.plist';
/** Its pod copies this font into the app. */
const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
const REQUIRED_INFO_KEYS = [
  'NSAlarmKitUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSupportsLiveActivities',
];

interface ProjectObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

const readObjects = () =>
  parseProject(readText(PROJECT_PATH)).objects as unknown as Record<
    string,
    ProjectObject
  >;

/** The repository paths of the files in every build phase of type `isa`. */
function getPhaseFiles(isa: string): string[] {
  const objects = readObjects();
  return Object.values(objects)
    .flatMap(object => (object.isa === isa ? object.files! : []))
    .map(id =>
      path.join('ios', objects[objects[id]?.fileRef ?? '']?.path ?? ''),
    );
}

const getFileNames = (filePaths: string[]) =>
  filePaths.map(file => path.basename(file));

export const checkXcodeProject: Check = () => {
  const objects = readObjects();
  const schemeText = listFiles('ios/*.xcscheme').map(readText).join('\n');
  const referencedIds = findAll(
    readText(PROJECT_PATH) + schemeText,
    /\b([\dA-F]{24})\b/g,
  );
  const referencedFiles = Object.values(objects)
    .flatMap(({ isa, path: filePath, sourceTree, buildSettings }) => [
      isa === 'PBXFileReference' && sourceTree === '<group>'
        ? filePath
        : undefined,
      buildSettings?.INFOPLIST_FILE,
      buildSettings?.CODE_SIGN_ENTITLEMENTS,
    ])
    // `pod install` generates these.
    .flatMap(file =>
      file && !/Target Support Files/.test(file)
        ? [path.join('ios', file)]
        : [],
    );
  return [
    ...reportMissing(
      referencedIds,
      Object.keys(objects),
      `the objects of ${PROJECT_PATH}`,
    ),
    ...reportMissing(
      referencedFiles,
      referencedFiles.filter(existsSync),
      'the repository',
    ),
    ...reportMissing(
      listFiles('ios/*.swift'),
      getPhaseFiles('PBXSourcesBuildPhase'),
      'the Sources phases',
    ),
  ];
};

export const checkIosResources: Check = () => {
  listFiles(
    'ios/*.plist',
    'ios/*.xcprivacy',
    'ios/*.entitlements',
    'ios/*.xcscheme',
  ).forEach(readXml);
  const info = plist.parse(readText(INFO_PATH));
  const resources = getFileNames(
    [...getPhaseFiles('PBXResourcesBuildPhase'), ICON_FONT_PATH].filter(
      existsSync,
    ),
  );
  const fonts = getFileNames([
    ...listFiles('assets/fonts/*.ttf'),
    ICON_FONT_PATH,
  ]);
  const sounds = ALARM_SOUNDS.flatMap(sound => [
    `${sound}.wav`,
    `${sound}_alarm.wav`,
  ]);
  const catalogEntries = listFiles('ios/*.xcassets/*/Contents.json');
  const catalogImages = catalogEntries.flatMap(file =>
    (readJson(file).images ?? []).map((image: { filename: string }) =>
      path.join(path.dirname(file), image.filename),
    ),
  );
  return [
    ...reportMissing(
      REQUIRED_INFO_KEYS,
      Object.keys(info).filter(key => info[key]),
      INFO_PATH,
    ),
    ...reportMissing(fonts, info.UIAppFonts, 'UIAppFonts'),
    ...reportMissing(
      [...info.UIAppFonts, ...sounds, 'PrivacyInfo.xcprivacy'],
      resources,
      'the Resources phase',
    ),
    ...reportMissing(catalogImages, listFiles('ios/*.png'), 'the repository'),
    ...reportMissing(
      [
        'AppIcon',
        info.UILaunchScreen.UIColorName,
        info.UILaunchScreen.UIImageName,
      ],
      catalogEntries.map(file => path.parse(path.dirname(file)).name),
      'the asset catalog',
    ),
    ...reportMissing(
      [readJson('package.json').version],
      findAll(readText('ios/Project.xcconfig'), /MARKETING_VERSION = (\S+)/g),
      'MARKETING_VERSION in ios/Project.xcconfig',
    ),
  ];
};
