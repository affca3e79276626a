import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compileModsAsync } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getPhotoPath } from '@/storage/keys';

import withAndroidStorage from '../plugins/withAndroidStorage';

const projectRoot = mkdtempSync(path.join(tmpdir(), 'foalward-plugin-'));
const mainDirectory = path.join(projectRoot, 'android/app/src/main');

function readXml(filePath) {
  return readFileSync(path.join(mainDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(async () => {
  mkdirSync(mainDirectory, { recursive: true });
  writeFileSync(path.join(projectRoot, 'android/gradle.properties'), '');
  writeFileSync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
    '<manifest><application android:name=".MainApplication"/></manifest>',
  );
  const config = withAndroidStorage({ name: 'Foalward', slug: 'foalward' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android backup rules', () => {
  it('are named in the manifest', () => {
    expect(readXml('AndroidManifest.xml')).toContain(
      'android:fullBackupContent="@xml/backup_rules" android:dataExtractionRules="@xml/data_extraction_rules"',
    );
  });

  it('exclude only the photos up to Android 11', () => {
    expect(readXml('res/xml/backup_rules.xml')).toBe(
      '<full-backup-content><exclude domain="file" path="photos"/></full-backup-content>',
    );
  });

  it('exclude the photos from cloud backup alone from Android 12', () => {
    expect(readXml('res/xml/data_extraction_rules.xml')).toBe(
      '<data-extraction-rules><cloud-backup><exclude domain="file" path="photos"/></cloud-backup></data-extraction-rules>',
    );
  });

  it('name the directory in which the app stores photos', () => {
    expect(getPhotoPath('generation', 'a.jpg')).toBe('photos/generation/a.jpg');
  });
});
