import {useState} from 'react';
import {View} from 'react-native';
import {getReturnableQty} from '#domain/returns';
import {Badge} from '../../../components/Badge';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SwitchField} from '../../../components/form/SwitchField';
import {KeypadSheet} from '../../../components/KeypadSheet';
import {ListRow} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {Stepper} from '../../../components/Stepper';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SaleLine} from '../../../services/api';
import {joinDetails} from '../../../utils/text';
import type {ReturnDraft} from '../useReturnDraft';

function ReturnLineCard({line, draft}: {line: SaleLine; draft: ReturnDraft}) {
  const {formatMoney} = useFormatters();
  const [isTypingQty, setIsTypingQty] = useState(false);
  const {choices, updateChoices} = draft;
  const qty = draft.getQty(line);
  const returnableQty = getReturnableQty(line);

  function setQty(value: number) {
    setIsTypingQty(false);
    updateChoices({qtyByLineId: {...choices.qtyByLineId, [line.id]: value}});
  }

  return (
    <Card>
      <ListRow
        title={line.title}
        titleVariant="bookTitle"
        subtitle={joinDetails(
          `${line.qty} for ${formatMoney(line.lineTotal)}`,
          line.discountPct > 0 && `${line.discountPct}% off`,
          line.returnedQty > 0 && `${line.returnedQty} already returned`,
        )}
        leading={<BookCover book={line} />}
        trailing={
          returnableQty === 0 ? (
            <Badge label="Returned" />
          ) : (
            <Stepper
              label={line.title}
              value={qty}
              max={returnableQty}
              onChange={setQty}
              onPressValue={() => setIsTypingQty(true)}
            />
          )
        }
      />
      {qty > 0 && line.titleId !== null && (
        <View className="border-t border-border px-4 py-1">
          <SwitchField
            label="Put back in stock"
            value={draft.getRestock(line)}
            onChange={restock => updateChoices({restockByLineId: {...choices.restockByLineId, [line.id]: restock}})}
          />
        </View>
      )}
      {isTypingQty && (
        <KeypadSheet
          title="Copies to return"
          subtitle={line.title}
          initialValue={qty}
          max={returnableQty}
          submitLabel="Set quantity"
          onSubmit={setQty}
          onClose={() => setIsTypingQty(false)}
        />
      )}
    </Card>
  );
}

export function ReturnLines({lines, draft}: {lines: SaleLine[]; draft: ReturnDraft}) {
  const selectAllCopies = () =>
    draft.updateChoices({qtyByLineId: Object.fromEntries(lines.map(line => [line.id, line.qty]))});
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SectionLabel label="What is coming back" />
        <Button
          variant="tinted"
          label="Return everything"
          isDisabled={lines.every(line => draft.getQty(line) === getReturnableQty(line))}
          onPress={selectAllCopies}
        />
      </View>
      {lines.map(line => (
        <ReturnLineCard key={line.id} line={line} draft={draft} />
      ))}
    </View>
  );
}
