/** Checks what can be checked of the native app without Xcode. Run `build:native` first. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

function listFiles(directory: string, extension: string): string[] {
  const filePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith(extension))
    .map((name) => path.join(directory, name));
  assert.notEqual(filePaths.length, 0, `${directory} has no ${extension} file`);
  return filePaths;
}

function runCommand(...commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, { encoding: 'utf8' });
}

function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  for (const filePath of listFiles('modules', '.swift')) {
    const errors = parse('swift', readFileSync(filePath, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } });
    assert.deepEqual(
      errors.map((node) => `${filePath}:${node.range().start.line + 1}`),
      [],
    );
  }
}

function checkAutolinking(): void {
  const output = runCommand('expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json');
  assert.match(output, /"podName":\s*"SafelightCloudKit"/);
  assert.match(output, /"SafelightCloudKitModule"/);
}

/** The module opens the default container, so that must be the one in the entitlements. */
function checkEntitlements(): void {
  const { ios } = JSON.parse(runCommand('expo', 'config', '--type', 'introspect', '--json'));
  assert.deepEqual(ios.entitlements['com.apple.developer.icloud-services'], ['CloudKit']);
  assert.deepEqual(ios.entitlements['com.apple.developer.icloud-container-identifiers'], [
    `iCloud.${ios.bundleIdentifier}`,
  ]);
}

function checkBundleSources(): void {
  for (const filePath of listFiles('dist/native', '.map')) {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(filePath, 'utf8'));
    const ownSources = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(
      ownSources.some((source) => source.endsWith('App.tsx')),
      `${filePath} does not list App.tsx`,
    );
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)dev\//.test(source)),
      [],
    );
  }
}

for (const check of [checkSwiftSyntax, checkAutolinking, checkEntitlements, checkBundleSources]) {
  check();
  console.log(`${check.name} passed`);
}
