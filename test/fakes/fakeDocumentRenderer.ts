import type { FakeDisk } from './fakeDisk';
import type { FakeFileStore } from './fakeFileStore';

export function createFakeDocumentRenderer(fileStore: FakeFileStore, disk: FakeDisk) {
  return { fileStore, disk };
}
