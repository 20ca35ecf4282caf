import {BYTES_PER_MEGABYTE} from '#domain/limits';
import type {PickedFile} from '../../platform/Files';

/** A file of unknown size is left to the server's check. */
export function exceedsFileSize({size}: PickedFile, maxMegabytes: number): boolean {
  return size !== null && size > maxMegabytes * BYTES_PER_MEGABYTE;
}

/** Returns a multipart body with one `file` part. The generated endpoints type it by its fields and send it as it is. */
export function createFileBody({formDataPart}: PickedFile): {file: Blob} {
  const formData = new FormData();
  formData.append('file', formDataPart as Blob);
  return formData as unknown as {file: Blob};
}
