export interface SharedFile {
  fileName: string;
  content: string;
}

export interface SharingAdapter {
  shareCsvFile: (file: SharedFile) => Promise<void>;
}
