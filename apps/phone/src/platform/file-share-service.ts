type RemoteFile = {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
};

export type FileShareService = {
  /** Downloads `file` and opens the share sheet. Rejects if the download fails or `signal` aborts. */
  shareRemoteFile: (file: RemoteFile, signal: AbortSignal) => Promise<void>;
  /** Deletes every local copy that `shareRemoteFile` has made. */
  deleteLocalCopies: () => Promise<void>;
};
