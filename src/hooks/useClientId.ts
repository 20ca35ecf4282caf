import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

/** Returns an id that is stable while the component is mounted, so that the server recognises a retry. */
export function useClientId(): string {
  return useState(() => createUuid())[0];
}
