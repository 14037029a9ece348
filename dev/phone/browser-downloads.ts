import type { FileShareService } from "@homesum/phone/src/platform/file-share-service.ts";

const objectUrls: string[] = [];

/** Saves a file as a browser download, in place of the share sheet. */
export const browserDownloads: FileShareService = {
  async shareRemoteFile({ url, headers, name }, signal) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    objectUrls.push(href);
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },

  async deleteLocalCopies() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};
