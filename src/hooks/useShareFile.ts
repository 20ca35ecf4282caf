import {useServices} from '../context/ServicesContext';
import type {Files, GeneratedFile} from '../platform/Files';
import {useAsyncAction} from './useAsyncAction';

/** Returns a button action that creates a document and opens the share sheet with it. */
export function useShareFile(createFile: (files: Files) => GeneratedFile | Promise<GeneratedFile>) {
  const {files} = useServices();
  return useAsyncAction(async () => files.shareFile(await createFile(files)));
}
