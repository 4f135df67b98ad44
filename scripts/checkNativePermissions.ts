// Generates the native projects and checks that they request exactly the permissions that Lanyard uses.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const EXPECTED_IOS_PURPOSES = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this one for development builds, and strips it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  // The two storage permissions end at Android 12; expo-image-picker needs them on older versions.
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

function listMatches(file: string, pattern: RegExp): string[] {
  return Array.from(readFileSync(file, 'utf8').matchAll(pattern), (match) => match[1] as string).sort();
}

// Prebuild rewrites its project, so it runs in a copy and leaves a developer's ios/ and android/ alone.
const projectDirectory = mkdtempSync(path.join(os.tmpdir(), 'lanyard-prebuild-'));
try {
  for (const name of ['package.json', 'app.config.js', 'assets'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const iosPurposes = listMatches(
    path.join(projectDirectory, 'ios/Lanyard/Info.plist'),
    /<key>(\w+UsageDescription)<\/key>/g,
  );
  const androidPermissions = listMatches(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g,
  );
  assert.deepEqual(iosPurposes, EXPECTED_IOS_PURPOSES);
  assert.deepEqual(androidPermissions, EXPECTED_ANDROID_PERMISSIONS);
  console.log(`iOS: ${iosPurposes.join(', ')}\nAndroid: ${androidPermissions.join(', ')}`);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
