import { Paths } from 'expo-file-system';
import { expect, it, vi } from 'vitest';
import { nativePhotoFiles } from '@/services/device/native/photo-files';

vi.mock('expo-file-system', () => {
  class Entry {
    create = vi.fn();
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Paths: { document: { uri: 'file:///old' } }, Directory: Entry, File: Entry };
});

it('finds a photo after the document directory has moved', async () => {
  expect(await nativePhotoFiles.getPhotoUri('label')).toBe('file:///old/photos/label.jpg');
  Paths.document.uri = 'file:///new';
  expect(await nativePhotoFiles.getPhotoUri('label')).toBe('file:///new/photos/label.jpg');
});
