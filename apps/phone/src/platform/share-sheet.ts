import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileShareService } from "./file-share-service.ts";

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, "shared-files");
}

async function deleteLocalCopies(): Promise<void> {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}

/** Downloads natively to the cache directory, so the content never enters the JavaScript heap. */
export const shareSheet: FileShareService = {
  async shareRemoteFile({ url, headers, name, mimeType }, signal) {
    // A copy is kept until the next share: on Android the receiver may read it after `shareAsync`.
    await deleteLocalCopies();
    const directory = getSharedDirectory();
    directory.create();
    const file = new File(directory, name);
    // On Android a download task has a 60 s read timeout, and `File.downloadFileAsync` only 10 s.
    const task = File.createDownloadTask(url, file, { headers, signal, sessionType: "foreground" });
    await task.downloadAsync();
    await shareAsync(file.uri, { mimeType });
  },
  deleteLocalCopies,
};
