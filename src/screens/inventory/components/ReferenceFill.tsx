import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useRef} from 'react';
import {useWatch, type UseFormReturn} from 'react-hook-form';
import {normalizeIsbn} from '#domain/barcodes';
import {formatDecimal} from '#domain/money';
import {Banner} from '../../../components/Banner';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useShop} from '../../../hooks/useSession';
import {useFindReferenceTitleQuery, type ReferenceTitle} from '../../../services/api';
import type {TitleFormInput, TitleFormOutput} from '../titleForm';

const FILLED_FIELDS = ['title', 'author', 'publisher', 'format', 'description', 'priceMinor', 'taxRatePct'] as const;
type FilledValues = Partial<Pick<TitleFormInput, (typeof FILLED_FIELDS)[number]>>;

function convertReferenceToInput(reference: ReferenceTitle, currency: string): FilledValues {
  const {priceMinor, taxRatePct} = reference;
  return {
    ...reference,
    priceMinor: priceMinor === null ? '' : formatDecimal(priceMinor, currency),
    taxRatePct: String(taxRatePct ?? ''),
  };
}

function getMessage({priceMinor, priceExcludesTax}: ReferenceTitle, currency: string): string {
  if (priceMinor === null) return `Filled in from the publisher’s details, which have no price in ${currency}.`;
  return `Filled in from the publisher’s details.${priceExcludesTax ? ' Their price is before tax.' : ''}`;
}

/** Fills a new title's form from the reference record of its ISBN, without replacing anything that was typed. */
export function ReferenceFill({form}: {form: UseFormReturn<TitleFormInput, unknown, TitleFormOutput>}) {
  const {currency} = useShop();
  // The first ten digits of an ISBN-13 can be a valid ISBN-10, so wait for a pause in typing.
  const isbn = normalizeIsbn(useDebouncedValue(useWatch({control: form.control, name: 'isbn'})));
  const reference = useFindReferenceTitleQuery(isbn ? {isbn} : skipToken).currentData?.referenceTitle;
  const filledValuesRef = useRef<FilledValues>({...form.getValues()});

  useEffect(() => {
    if (!reference) return;
    const values = convertReferenceToInput(reference, currency);
    for (const field of FILLED_FIELDS) {
      const isUntouched = form.getValues(field) === filledValuesRef.current[field];
      if (isUntouched) form.setValue(field, values[field] ?? '', {shouldValidate: form.formState.isSubmitted});
    }
    filledValuesRef.current = values;
  }, [reference, currency, form]);

  return <Banner tone="primary" icon="auto-fix" message={reference ? getMessage(reference, currency) : undefined} />;
}
