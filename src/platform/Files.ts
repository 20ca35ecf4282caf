export interface GeneratedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  name: string;
  size: number | null;
  /** The value for `FormData.append`, which uploads the file without reading it into JavaScript. */
  formDataPart: unknown;
}

export type FontName = 'Inter-Regular' | 'Inter-SemiBold' | 'Literata-SemiBold';

export interface Files {
  /** Opens the system share sheet. Resolves also when the user dismisses it. */
  shareFile: (file: GeneratedFile) => Promise<void>;
  /** Like `shareFile`, for a web address. */
  shareLink: (url: string) => Promise<void>;
  readFont: (name: FontName) => Promise<Uint8Array>;
  /** Resolves to null when the user cancels. */
  pickFile: (kind: 'any' | 'image') => Promise<PickedFile | null>;
}
