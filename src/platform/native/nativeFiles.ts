import {CachesDirectoryPath, MainBundlePath, readFile, readFileAssets, writeFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {Files} from '../Files';

/** The formats that the server decodes. iOS's generic image type would also offer HEIC. */
const IMAGE_TYPES =
  Platform.OS === 'ios'
    ? ['public.jpeg', 'public.png', 'org.webmproject.webp']
    : ['image/jpeg', 'image/png', 'image/webp'];

export const nativeFiles: Files = {
  async shareFile({name, mimeType, bytes}) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
  },

  async shareLink(url) {
    await Share.open({url, failOnCancel: false});
  },

  async readFont(name) {
    const base64 =
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${name}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${name}.ttf`, 'base64');
    return Buffer.from(base64, 'base64');
  },

  async pickFile(kind) {
    try {
      const [file] = await pick({type: kind === 'image' ? IMAGE_TYPES : types.allFiles});
      const name = file.name ?? 'file';
      return {
        name,
        size: file.size,
        formDataPart: {uri: file.uri, name, type: file.type ?? 'application/octet-stream'},
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
