/** Stands in for the share sheet by downloading the file. */
export const downloadSheet = {
  async share({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  async clear() {},
};
