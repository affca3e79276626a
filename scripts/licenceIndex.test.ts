import { describe, expect, it } from 'vitest';

import packageLicences from '@/screens/licences/packageLicences.json';

import { buildLicenceIndex, getPackageDirectory, isLicenceFile } from './licenceIndex';
import lockFile from '../package-lock.json';
import appManifest from '../package.json';

function buildMetadata(overrides = {}) {
  return {
    name: 'alpha',
    version: '1.0.0',
    license: 'MIT',
    repository: 'owner/alpha',
    licenceText: '',
    ...overrides,
  };
}

describe('isLicenceFile', () => {
  it.each(['LICENSE', 'LICENSE_FONT', 'licence.md', 'NOTICE.txt'])('accepts %s', (fileName) => {
    expect(isLicenceFile(fileName)).toBe(true);
  });

  it.each(['license.js', 'notice-board.d.ts'])('rejects the module %s', (fileName) => {
    expect(isLicenceFile(fileName)).toBe(false);
  });
});

describe('getPackageDirectory', () => {
  it.each([
    ['/node_modules/react/index.js', 'node_modules/react'],
    ['/node_modules/@noble/hashes/sha2.js', 'node_modules/@noble/hashes'],
    ['/node_modules/a/node_modules/b/lib/c.js', 'node_modules/a/node_modules/b'],
    ['/src/App.tsx', undefined],
  ])('maps %s to %s', (sourcePath, expectedDirectory) => {
    expect(getPackageDirectory(sourcePath)).toBe(expectedDirectory);
  });
});

describe('buildLicenceIndex', () => {
  it('stores a shared paragraph once, whatever its line wrapping', () => {
    const licenceIndex = buildLicenceIndex([
      buildMetadata({ licenceText: 'Copyright A\n\nPermission is\ngranted.' }),
      buildMetadata({ name: 'beta', licenceText: 'Copyright B\r\n\r\nPermission is granted.\r\n' }),
    ]);

    expect(licenceIndex).toMatchObject({
      paragraphs: ['Copyright A', 'Permission is granted.', 'Copyright B'],
      packages: [{ paragraphIndexes: [0, 1] }, { paragraphIndexes: [2, 1] }],
    });
  });

  it('lists each version of a package once', () => {
    const { packages } = buildLicenceIndex(
      ['2.0.0', '1.0.0', '2.0.0'].map((version) => buildMetadata({ version })),
    );

    expect(packages.map(({ version }) => version)).toEqual(['1.0.0', '2.0.0']);
  });

  it.each([
    'owner/alpha',
    'github:owner/alpha',
    'git@github.com:owner/alpha.git',
    { url: 'git+https://github.com/owner/alpha.git' },
  ])('turns the repository %j into a web address', (repository) => {
    const { packages } = buildLicenceIndex([buildMetadata({ repository })]);

    expect(packages[0].url).toBe('https://github.com/owner/alpha');
  });

  it('rejects a package without a licence', () => {
    expect(() => buildLicenceIndex([buildMetadata({ license: undefined })])).toThrow(
      'Package alpha has no license field',
    );
  });
});

describe('packageLicences.json (update it with `npm run licences`)', () => {
  const listedNames = packageLicences.packages.map(({ name }) => name);

  it('lists every dependency in package.json', () => {
    expect(
      Object.keys(appManifest.dependencies).filter((name) => !listedNames.includes(name)),
    ).toEqual([]);
  });

  it('lists only versions that the lock file installs', () => {
    const installedIds = Object.entries(lockFile.packages).map(
      ([directory, { version }]) => `${directory.split('node_modules/').at(-1)}@${version}`,
    );
    const listedIds = packageLicences.packages.map(({ name, version }) => `${name}@${version}`);

    expect(listedIds.filter((id) => !installedIds.includes(id))).toEqual([]);
  });

  it.each(['@expo/cli', 'metro', '@babel/core', 'typescript'])(
    'omits the build tool %s',
    (name) => {
      expect(listedNames).not.toContain(name);
    },
  );
});
