import { getDocumentAsync } from 'expo-document-picker';

import type { AppServices } from '@/infrastructure/appServices';
import type { FileService } from '@/infrastructure/files';

import { previewAudio } from './previewAudio';

const previewFiles: FileService = {
  async shareTextFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
};

/** Replacements for the services that a browser lacks. */
export function createPreviewStandIns(): Pick<
  AppServices,
  'audio' | 'display' | 'files' | 'network' | 'secureStorage'
> {
  return {
    audio: previewAudio,
    display: { enterSessionMode: () => () => undefined },
    files: previewFiles,
    // A browser on a machine with no network still reaches the fake, which runs in the page.
    network: { isOnline: async () => true },
    secureStorage: {
      readItem: async (key) => localStorage.getItem(key),
      writeItem: async (key, value) => localStorage.setItem(key, value),
    },
  };
}
