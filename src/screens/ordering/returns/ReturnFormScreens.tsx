import {useCallback, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import {LIMITS} from '#domain/limits';
import {getAvailableStock} from '#domain/stock';
import {FormTextField} from '../../../components/form/FormFields';
import {FieldRow} from '../../../components/form/FormLayout';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/shell/Screen';
import {useSections} from '../../../components/shell/sections';
import {useAppForm} from '../../../hooks/useAppForm';
import {useClientId} from '../../../hooks/useClientId';
import {useSuppliers} from '../../../hooks/useSuppliers';
import {useToast} from '../../../hooks/useToast';
import type {RouteProps} from '../../../navigation/types';
import {
  useCreateSupplierReturnMutation,
  useGetSupplierReturnQuery,
  useLookUpTitleDemandMutation,
  useReplaceSupplierReturnMutation,
  type SupplierReturn,
} from '../../../services/api';
import {createTextSchema} from '../../../utils/fieldSchemas';
import {joinDetails} from '../../../utils/text';
import {SupplierField, supplierIdSchema} from '../components/SupplierField';
import type {LineDescription} from '../lineEditor/DraftLineRow';
import {createDraftLine, listRequestLines, type DraftLine} from '../lineEditor/draftLines';
import {LineEditor} from '../lineEditor/LineEditor';
import {useDraftLines} from '../lineEditor/useDraftLines';

const formSchema = z.object({supplierId: supplierIdSchema, authorisationRef: createTextSchema(LIMITS.shortTextLength)});

function describeLine({title, qty}: DraftLine, supplierId: string): LineDescription {
  const availableQty = getAvailableStock(title);
  return {
    subtitle: joinDetails(title.author, title.location, `${availableQty} in stock`),
    badges: [
      qty > availableQty && {tone: 'danger', label: 'More than you have'},
      Boolean(supplierId && title.supplierId && title.supplierId !== supplierId) && {
        tone: 'warning',
        label: 'Usually another supplier',
      },
    ],
  };
}

/** Returns the preferred supplier that all `lines` share, or a blank. */
function findCommonSupplierId(lines: DraftLine[]): string {
  const supplierId = lines[0]?.title.supplierId;
  return supplierId && lines.every(line => line.title.supplierId === supplierId) ? supplierId : '';
}

interface ReturnFormProps {
  supplierReturn?: SupplierReturn;
  initialLines: DraftLine[];
  onSaved: (returnId: string) => void;
}

function ReturnForm({supplierReturn, initialLines, onSaved}: ReturnFormProps) {
  const clientId = useClientId();
  const showToast = useToast();
  const {findSupplier} = useSuppliers();
  const [createReturn] = useCreateSupplierReturnMutation();
  const [replaceReturn] = useReplaceSupplierReturnMutation();
  const draft = useDraftLines(initialLines);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      supplierId: supplierReturn?.supplierId ?? findCommonSupplierId(initialLines),
      authorisationRef: supplierReturn?.authorisationRef ?? '',
    },
    async onSubmit(fields) {
      const body = {...fields, lines: listRequestLines(draft.lines, findSupplier(fields.supplierId))};
      const request = supplierReturn
        ? replaceReturn({id: supplierReturn.id, supplierReturnDraft: body})
        : createReturn({createSupplierReturnBody: {...body, clientId}});
      const {id, number} = await request.unwrap();
      showToast(`Return ${number} saved`);
      onSaved(id);
    },
  });
  const supplierId = useWatch({control: form.control, name: 'supplierId'});
  return (
    <LineEditor
      draft={draft}
      form={form}
      supplier={findSupplier(supplierId)}
      describeLine={line => describeLine(line, supplierId)}
      emptyMessage="Scan the copies that are going back. They stay in stock until you send them."
      submitLabel="Save return">
      <FieldRow>
        <SupplierField control={form.control} name="supplierId" />
        <FormTextField
          control={form.control}
          name="authorisationRef"
          kind="code"
          label="Authorisation number (optional)"
        />
      </FieldRow>
    </LineEditor>
  );
}

/** Loads the titles of `lines`, as a query that QueryView can show. */
function useInitialLines(lines: {titleId: string; qty: number}[] | undefined) {
  const [lookUpTitles, {data, error, isLoading}] = useLookUpTitleDemandMutation();
  const loadTitles = useCallback(() => {
    if (lines) void lookUpTitles({lookUpTitlesBody: {titleIds: lines.map(line => line.titleId)}});
  }, [lines, lookUpTitles]);
  useEffect(loadTitles, [loadTitles]);

  const qtyByTitleId = new Map(lines?.map(line => [line.titleId, line.qty]));
  const currentData = lines ? data?.items.map(title => createDraftLine(title, qtyByTitleId.get(title.id) ?? 0)) : [];
  return {currentData, error, isFetching: isLoading, refetch: loadTitles};
}

export function NewSupplierReturnScreen({navigation, route}: RouteProps<'NewSupplierReturn'>) {
  const linesQuery = useInitialLines(route.params?.lines);
  const {openSection} = useSections();
  // The form may have been opened from Reports, so going back would not reach Ordering.
  const showReturn = (selectedId: string) => openSection('Ordering', {tab: 'returns', selectedId});
  return (
    <Screen title="Return to supplier" onBack={() => navigation.goBack()}>
      <QueryView query={linesQuery}>{lines => <ReturnForm initialLines={lines} onSaved={showReturn} />}</QueryView>
    </Screen>
  );
}

export function EditSupplierReturnScreen({navigation, route}: RouteProps<'EditSupplierReturn'>) {
  const returnQuery = useGetSupplierReturnQuery({id: route.params.returnId});
  const goBack = () => navigation.goBack();
  return (
    <Screen title="Edit return" onBack={goBack}>
      <QueryView query={returnQuery}>
        {supplierReturn => (
          <ReturnForm
            supplierReturn={supplierReturn}
            initialLines={supplierReturn.lines.map(line => ({...line, id: line.titleId}))}
            onSaved={goBack}
          />
        )}
      </QueryView>
    </Screen>
  );
}
