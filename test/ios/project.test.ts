import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  APP_DIRECTORY,
  getPackageDirectory,
  IOS_DIRECTORY,
  listFiles,
  readText,
} from './mobile-app';

const TARGET_DIRECTORY = path.join(IOS_DIRECTORY, 'Portside');
const CATALOG_DIRECTORY = path.join(TARGET_DIRECTORY, 'Images.xcassets');

const projectText = readText(IOS_DIRECTORY, 'Portside.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseProject(projectText);
const infoPlist = plist.parse(readText(TARGET_DIRECTORY, 'Info.plist'));
const podfile = readText(IOS_DIRECTORY, 'Podfile');

function findObjects(isa: string) {
  return Object.values(objects).filter((object) => object.isa === isa);
}

/** Pairs of object identifier and absolute path, without what CocoaPods and the build create. */
function listFileEntries(objectId: string, parentDirectory: string): [string, string][] {
  const { children, path: relativePath = '', sourceTree } = objects[objectId];
  if (sourceTree !== '<group>' || relativePath === 'Pods') return [];
  const absolutePath = path.join(parentDirectory, relativePath);
  if (!children) return [[objectId, absolutePath]];
  return children.flatMap((childId) => listFileEntries(childId, absolutePath));
}

const pathsByFileId = new Map(listFileEntries(objects[rootObject].mainGroup, IOS_DIRECTORY));

function listBuildPhasePaths(isa: string): string[] {
  const [{ files }] = findObjects(isa);
  return files.map((buildFileId) => pathsByFileId.get(objects[buildFileId].fileRef));
}

describe('the project file', () => {
  test('refers only to objects that it defines', () => {
    const objectIds = projectText.match(/\b[0-9A-F]{24}\b/g);
    expect(objectIds.filter((objectId) => !(objectId in objects))).toEqual([]);
  });

  test('refers only to files that exist', () => {
    expect([...pathsByFileId.values()].filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  test('compiles every Swift file of the target', () => {
    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
      listFiles(TARGET_DIRECTORY, '.swift').sort(),
    );
  });

  test('bundles and declares every font', () => {
    const fontPaths = listFiles(path.join(APP_DIRECTORY, 'assets/fonts'), '.ttf');
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fontPaths),
    );
    expect(new Set(infoPlist.UIAppFonts)).toEqual(
      new Set(fontPaths.map((fontPath) => path.basename(fontPath))),
    );
  });

  test('finds React Native where npm installed it', () => {
    const { buildConfigurations } = objects[objects[rootObject].buildConfigurationList];
    for (const configurationId of buildConfigurations) {
      const setting = objects[configurationId].buildSettings.REACT_NATIVE_PATH;
      const directory = setting.replace('${PODS_ROOT}', path.join(IOS_DIRECTORY, 'Pods'));
      expect(path.normalize(directory)).toBe(getPackageDirectory('react-native'));
    }
  });

  test('has the deployment target of the Podfile', () => {
    const [, podfileTarget] = /deployment_target = '(.+)'/.exec(podfile);
    for (const { buildSettings } of findObjects('XCBuildConfiguration')) {
      expect(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(Number(podfileTarget));
    }
  });
});

describe('Info.plist', () => {
  test.each(['Camera', 'Contacts', 'Microphone', 'PhotoLibrary'])(
    'explains the %s permission, whose handler the Podfile installs',
    (handlerName) => {
      expect(infoPlist[`NS${handlerName}UsageDescription`]).toMatch(/^Portside .+\.$/);
      expect(/setup_permissions\((.+)\)/.exec(podfile)[1]).toContain(handlerName);
    },
  );

  test('permits the background task that the adapter schedules', () => {
    const adapterSource = readText(APP_DIRECTORY, 'src/native/background.ts');
    const [, taskId] = /RESUME_TASK_ID = '(.+)'/.exec(adapterSource);
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toContain(taskId);
    expect(infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('allows discovery and connections on the local network only', () => {
    expect(infoPlist).toMatchObject({
      NSBonjourServices: ['_portside._tcp'],
      NSLocalNetworkUsageDescription: expect.any(String),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    });
  });

  test('shows the Documents directory in the Files app', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test('names launch screen assets that exist', () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
    expect(existsSync(path.join(CATALOG_DIRECTORY, `${UIColorName}.colorset`))).toBe(true);
    expect(existsSync(path.join(CATALOG_DIRECTORY, `${UIImageName}.imageset`))).toBe(true);
  });
});

test('the privacy manifest is bundled, and declares no collection or tracking', () => {
  const manifestPath = path.join(TARGET_DIRECTORY, 'PrivacyInfo.xcprivacy');
  expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(manifestPath);
  expect(plist.parse(readText(manifestPath))).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

test('every image that the asset catalog names exists', () => {
  const imagePaths = listFiles(CATALOG_DIRECTORY, 'Contents.json').flatMap((contentsPath) => {
    const { images = [] } = JSON.parse(readText(contentsPath));
    return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
  });
  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

test('the app icon is 1024 pixels square and opaque', async () => {
  const iconPath = path.join(CATALOG_DIRECTORY, 'AppIcon.appiconset/app-icon.png');
  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
