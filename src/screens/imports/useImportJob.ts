import {useEffect} from 'react';
import type {ImportKind} from '#domain/imports';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../hooks/useStore';
import {
  useDeleteImportMutation,
  useListImportsQuery,
  useStartImportMutation,
  type PreviewImportBody,
} from '../../services/api';
import {assertFileSize, importApi} from '../../services/api/importApi';

const PROGRESS_INTERVAL_MS = 700;

/** The shop's current import of `kind`. Each action resolves once `query` shows its result. */
export function useImportJob(kind: ImportKind) {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  const query = useListImportsQuery(undefined, {refetchOnMountOrArgChange: true});
  const [previewImportFile] = importApi.usePreviewImportFileMutation();
  const [startImport] = useStartImportMutation();
  const [deleteImport] = useDeleteImportMutation();
  const job = query.currentData?.items.find(item => item.kind === kind);
  const isImporting = job?.status === 'importing';
  const {refetch} = query;

  useEffect(() => {
    if (!isImporting) return undefined;
    const timer = setInterval(refetch, PROGRESS_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isImporting, refetch]);

  async function refetchAfter(request: {unwrap: () => Promise<unknown>}): Promise<void> {
    await request.unwrap();
    await refetch();
  }

  async function chooseFile(): Promise<void> {
    const file = await files.pickFile('any');
    if (!file) return;
    assertFileSize(file);
    await refetchAfter(dispatch(importApi.endpoints.uploadImportFile.initiate({kind, file}, {track: false})));
  }

  return {
    query,
    job,
    chooseFile,
    previewJob: (id: string, previewImportBody: PreviewImportBody) =>
      refetchAfter(previewImportFile({id, previewImportBody})),
    startJob: (id: string) => refetchAfter(startImport({id})),
    deleteJob: (id: string) => refetchAfter(deleteImport({id})),
  };
}
