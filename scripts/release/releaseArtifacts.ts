import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import type { Bundle } from './bundleChecks.ts';
import type { AndroidManifest, InfoPlist } from './nativeConfigChecks.ts';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const EXPO_CLI_PATH = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');

/** Gradle merges these source sets into a release build. Maven dependencies are not visible here. */
const LIBRARY_MANIFEST_GLOB = 'node_modules/**/src/{main,release}/AndroidManifest.xml';

type IntrospectedConfig = {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: { manifest: AndroidManifest } };
    };
  };
};

type ExportMetadata = { fileMetadata: Record<string, { bundle: string }> };

/** Returns the standard output of the Expo CLI, and throws when it fails. */
function runExpo(commandArguments: string[]): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Evaluates app.json and its config plugins, without writing a native project. */
export function introspectNativeConfig(): { infoPlist: InfoPlist; appManifest: AndroidManifest } {
  const config: IntrospectedConfig = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json']),
  );
  const { ios, android } = config._internal.modResults;
  return { infoPlist: ios.infoPlist, appManifest: android.manifest.manifest };
}

export async function readLibraryManifests(): Promise<AndroidManifest[]> {
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const documents = await Promise.all(
    globSync(LIBRARY_MANIFEST_GLOB, { cwd: PROJECT_DIRECTORY }).map((manifestPath) =>
      readAndroidManifestAsync(path.join(PROJECT_DIRECTORY, manifestPath)),
    ),
  );
  return documents.map((document) => document.manifest);
}

/** Exports both Hermes bundles from the release entry point into a temporary directory. */
export function exportBundles(): Bundle[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kru-corner-release-'));
  try {
    runExpo([
      'export',
      '-p',
      'ios',
      '-p',
      'android',
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    const metadata = readJsonFile<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
    return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => {
      const bytecodePath = path.join(outputDirectory, bundle);
      const { sources } = readJsonFile<{ sources: string[] }>(`${bytecodePath}.map`);
      return { platform, bytecodeBytes: statSync(bytecodePath).size, sourcePaths: sources };
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
