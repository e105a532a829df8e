import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { globSync } from 'tinyglobby';

import { PROJECT_ROOT } from '@/scripts/paths';

import { temporaryProject } from '../temporary-project';
import { run } from './run';

const INPUTS = [
  '{assets,lib,modules,plugins}/**',
  'targets/*/expo-target.config.js',
  'targets/**/*.swift',
  '{app.config.ts,package.json,tsconfig.json}',
];

/** Generates both native projects in a copy, since a prebuild writes all over its project. */
export async function prebuild(settings: Record<string, string>) {
  const { root, remove } = temporaryProject({});
  for (const file of globSync(INPUTS, { cwd: PROJECT_ROOT })) {
    cpSync(path.join(PROJECT_ROOT, file), path.join(root, file));
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(root, 'node_modules'));

  const env = { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const tool = (name: string, ...args: string[]) =>
    run(path.join(PROJECT_ROOT, 'node_modules/.bin', name), args, { cwd: root, env });
  await tool('expo', 'prebuild', '--no-install', '--clean').catch((error) => {
    remove();
    throw error;
  });

  const find = (pattern: string) => globSync(pattern, { cwd: root, absolute: true });
  const read = (file: string) => readFileSync(path.resolve(root, file), 'utf8');
  const readPlist = (file: string) => plist.parse(read(file));
  const xcode = XcodeProject.open(find('ios/*.xcodeproj/project.pbxproj')[0]);

  function describeTarget({ props }) {
    const configurations = props.buildConfigurationList.props.buildConfigurations;
    const settings = configurations.map((it) => it.props.buildSettings);
    const groups = props.fileSystemSynchronizedGroups ?? [];
    const excluded = (group) =>
      group.props.exceptions
        .filter((it) => it.props.target.props === props)
        .flatMap((it) => it.props.membershipExceptions);
    return {
      /** A build setting's distinct values, over Debug and Release. */
      setting: (name: string) => [...new Set(settings.map((it) => String(it[name])))].join(),
      info: readPlist(`ios/${settings[0].INFOPLIST_FILE}`),
      entitlements: readPlist(`ios/${settings[0].CODE_SIGN_ENTITLEMENTS}`),
      embeds: Object.fromEntries(
        props.buildPhases
          .filter((phase) => phase.props.isa === 'PBXCopyFilesBuildPhase')
          .map((phase) => [
            phase.props.name,
            phase.props.files.map((file) => file.props.fileRef.props.path),
          ])
      ),
      /** The files under targets/ that Xcode gives this target. */
      files: groups.flatMap((group) =>
        globSync('**', { cwd: path.join(root, 'targets', group.props.path) })
          .filter((file) => !excluded(group).includes(file))
          .map((file) => `${group.props.path}/${file}`)
      ),
    };
  }

  return {
    find,
    read,
    readPlist,
    remove,
    targets: Object.fromEntries(
      xcode.rootObject.props.targets.map((target) => [target.props.name, describeTarget(target)])
    ),
    async linkedModules(platform: 'apple' | 'android') {
      const json = await tool('expo-modules-autolinking', 'resolve', '-p', platform, '--json');
      return Object.fromEntries(JSON.parse(json).modules.map((it) => [it.packageName, it]));
    },
  };
}
