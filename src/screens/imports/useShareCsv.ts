import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../hooks/useStore';
import {importApi, type CsvRequest} from '../../services/api/importApi';
import {createCsvFileFromText} from '../../services/documents/csv';

/** Returns a function that downloads one of the server's CSV files and opens the share sheet with it. */
export function useShareCsv(): (fileName: string, request: CsvRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const {files} = useServices();
  return async (fileName, request) => {
    const text = await dispatch(importApi.endpoints.downloadCsv.initiate(request, {track: false})).unwrap();
    await files.shareFile(createCsvFileFromText(fileName, text));
  };
}
