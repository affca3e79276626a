import type { FakeDisk } from './fakeDisk';
import type { FakeFileStore } from './fakeFileStore';

export function createFakeBackupFiles(fileStore: FakeFileStore, disk: FakeDisk) {
  return { fileStore, disk };
}
