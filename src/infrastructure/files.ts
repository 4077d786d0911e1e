import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type TextFile = { name: string; mimeType: 'text/csv' | 'application/json'; content: string };

export type PickedFile = { name: string; sizeBytes: number; readText(): Promise<string> };

export type FileService = {
  /** Opens the share sheet. On Android a second call rejects until the first has settled. */
  shareTextFile(textFile: TextFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
};

const UNIFORM_TYPE_IDENTIFIERS = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export const deviceFiles: FileService = {
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    // No type filter: mail and cloud apps often report a JSON file as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
};
