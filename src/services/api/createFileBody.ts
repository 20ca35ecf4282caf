import type {PickedFile} from '../../platform/Files';

/** Returns a multipart body with one `file` part. The generated endpoints type it by its fields and send it as it is. */
export function createFileBody({formDataPart}: PickedFile): {file: Blob} {
  const formData = new FormData();
  formData.append('file', formDataPart as Blob);
  return formData as unknown as {file: Blob};
}
