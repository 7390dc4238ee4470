import { useEffect, useState } from 'react';

import { getFileUri } from '../device/files';
import type { SubmissionRecord } from '../services/queue/schema';

/** Resolves the record's files to URIs, omitting missing ones. The previous result stays until they resolve. */
export function useFileUris(record: SubmissionRecord | undefined): string[] {
  const [uris, setUris] = useState<string[]>([]);
  const files = record?.files;

  useEffect(() => {
    let isCurrent = true;
    void Promise.all((files ?? []).map((file) => getFileUri(file.name))).then((results) => {
      if (isCurrent) setUris(results.filter((uri) => uri !== null));
    });
    return () => {
      isCurrent = false;
    };
  }, [files]);

  return uris;
}
