import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {normalizeIsbn} from '#domain/barcodes';
import {sumBy} from '#domain/money';
import {MAX_DOCUMENT_LINE_COUNT} from '#domain/ordering';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {UnsavedChangesGuard} from '../../../components/form/UnsavedChangesGuard';
import {Money} from '../../../components/Money';
import {CameraScanner} from '../../../components/scanner/CameraScanner';
import {HardwareScanner} from '../../../components/scanner/HardwareScanner';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TitlePickerSheet} from '../../../components/TitlePickerSheet';
import type {FormStatus} from '../../../hooks/useAppForm';
import {useLayout} from '../../../hooks/useLayout';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import type {Supplier} from '../../../services/api';
import {formatCopies, formatCount, formatNumber, joinDetails} from '../../../utils/text';
import {DraftLineRow, type LineDescription} from './DraftLineRow';
import {getUnitCost, listRequestLines, type DraftLine} from './draftLines';
import {EntryBanner} from './EntryBanner';
import type {Draft} from './useDraftLines';

interface LineEditorProps {
  draft: Draft;
  supplier: Supplier | undefined;
  /** The result of `useAppForm` for the fields in `children`. */
  form: FormStatus;
  describeLine: (line: DraftLine) => LineDescription;
  /** Buttons after "Add title" and "Scan". */
  tools?: ReactNode;
  emptyMessage: string;
  submitLabel: string;
  /** The caller stores every change, so the screen can be left without a question. */
  isStored?: boolean;
  /** The fields above the lines. */
  children: ReactNode;
}

/** Edits the lines of an order, delivery or return, by search, camera or hardware scanner. */
export function LineEditor({
  draft,
  supplier,
  form,
  describeLine,
  tools,
  emptyMessage,
  submitLabel,
  isStored,
  children,
}: LineEditorProps) {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState<'picker' | 'camera' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const requestLines = listRequestLines(draft.lines, supplier);
  const isTooLong = requestLines.length > MAX_DOCUMENT_LINE_COUNT;

  function openAddTitle(code?: string) {
    closeSheet();
    navigation.navigate('AddTitle', {code, hasNoStock: true});
  }

  function selectTitle({id}: {id: string}) {
    closeSheet();
    void draft.addCopy(id);
  }

  const entryBanner = <EntryBanner draft={draft} onCreateTitle={openAddTitle} />;
  return (
    <View className="w-full max-w-[920px] flex-1 self-center">
      <CardList
        items={draft.lines}
        windowSize={7}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            {children}
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="secondary"
                className="grow"
                icon="magnify"
                label="Add title"
                onPress={() => setOpenSheet('picker')}
              />
              <Button
                variant="secondary"
                className="grow"
                icon="barcode-scan"
                label="Scan"
                onPress={() => setOpenSheet('camera')}
              />
              {tools}
            </View>
          </View>
        }
        ListEmptyComponent={<EmptyState icon="book-plus-outline" title="No titles yet" message={emptyMessage} />}
        renderRow={line => (
          <DraftLineRow
            line={line}
            unitCost={getUnitCost(line, supplier)}
            onChange={draft.changeLine}
            {...describeLine(line)}
          />
        )}
      />
      <View className="gap-2 border-t border-border pb-4 pt-3">
        {openSheet !== 'camera' && entryBanner}
        <Banner
          message={isTooLong ? `Keep to ${formatNumber(MAX_DOCUMENT_LINE_COUNT)} titles at a time.` : form.formError}
        />
        <View className={`flex-row items-center ${isPhone ? 'gap-3' : 'gap-6'}`}>
          <View className={`flex-1 ${isPhone ? '' : 'items-end'}`}>
            <Money variant="title" amount={sumBy(requestLines, line => line.qty * line.unitCost)} />
            <Text variant="footnote" color="textSecondary">
              {joinDetails(
                formatCount(requestLines.length, 'title'),
                formatCopies(sumBy(requestLines, line => line.qty)),
              )}
            </Text>
          </View>
          <Button
            size={isPhone ? 'regular' : 'large'}
            className={isPhone ? 'min-w-40' : 'min-w-64'}
            label={submitLabel}
            isLoading={form.isSubmitting || draft.isAdding}
            isDisabled={requestLines.length === 0 || isTooLong}
            disabledReason={offlineReason ?? (supplier ? undefined : 'Choose a supplier first')}
            onPress={form.submitForm}
          />
        </View>
      </View>
      <HardwareScanner onScan={draft.addCode} />
      <UnsavedChangesGuard isActive={(draft.isChanged || form.hasUnsavedChanges) && !form.isSubmitting && !isStored} />
      {openSheet === 'picker' && (
        <TitlePickerSheet
          isTrackedOnly
          title="Add a title"
          renderNoMatchActions={query => (
            <Button
              variant="secondary"
              icon="plus"
              label="Create title"
              onPress={() => openAddTitle(normalizeIsbn(query) ?? undefined)}
            />
          )}
          onSelect={selectTitle}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'camera' && (
        <Sheet
          hasList
          title="Scan"
          subtitle="Each scan adds one copy."
          footer={<Button label="Done" onPress={closeSheet} />}
          onClose={closeSheet}>
          <CameraScanner onScan={draft.addCode} />
          {entryBanner}
        </Sheet>
      )}
    </View>
  );
}
