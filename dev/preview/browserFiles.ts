import type {Files} from '../../src/platform/Files';

/** Sharing downloads a file and copies a link. */
export const browserFiles: Files = {
  async shareFile({name, mimeType, bytes}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], {type: mimeType}));
    link.download = name;
    link.click();
  },

  shareLink: url => navigator.clipboard.writeText(url),

  async readFont(name) {
    const response = await fetch(`/fonts/${name}.ttf`);
    return new Uint8Array(await response.arrayBuffer());
  },

  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {name: file.name, size: file.size, formDataPart: file} : null);
      };
      input.click();
    }),
};
