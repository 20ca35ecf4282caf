import {FAKE_OUTCOME_LABELS, type FakeCardReader, type FakeOutcome} from '../standIns/FakeCardReader';

/** Adds a menu to the page that queues the fake reader's next outcome. */
export function showReaderControl(reader: FakeCardReader): void {
  const select = document.createElement('select');
  select.style.cssText =
    'position: fixed; top: 0; left: 50%; transform: translateX(-50%); padding: 0 8px; font: 11px/16px sans-serif;' +
    'text-align: center; color: #3B2A0B; background: #F0CB6F; border-radius: 0 0 6px 6px';
  select.add(new Option('Fake reader: next card…', ''));
  for (const [outcome, label] of Object.entries(FAKE_OUTCOME_LABELS)) select.add(new Option(label, outcome));
  select.onchange = () => {
    reader.queueOutcome(select.value as FakeOutcome);
    select.value = '';
  };
  document.body.append(select);
}
