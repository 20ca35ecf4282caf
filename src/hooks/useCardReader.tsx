import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {CardMachineSheet} from '../components/CardMachineSheet';
import {useServices} from '../context/ServicesContext';
import {getCardTerminal} from '../features/devices/getCardTerminal';
import type {CardReader, CardResult, CardTerminal} from '../services/cardReader/CardReader';
import {StandaloneTerminal, type StaffAnswer, type StaffQuestion} from '../services/cardReader/StandaloneTerminal';
import {useShop} from './useSession';
import {useAppSelector} from './useStore';

interface OpenQuestion {
  question: StaffQuestion;
  resolveAnswer: (answer: StaffAnswer) => void;
}

interface TillCardReader {
  reader: CardReader;
  isStandalone: boolean;
  /** Asks staff for the outcome of an attempt that `resolveAttempt` leaves unknown, and stores their answer. */
  askStaffForOutcome: (attemptId: string) => Promise<CardResult>;
  /** The sheet that asks staff. The caller renders it. */
  readerPrompt: ReactNode;
}

/** Returns the connected terminal, or null if the till uses a standalone card machine. */
export function useCardTerminal(): CardTerminal | null {
  const services = useServices();
  const {currency} = useShop();
  const settings = useAppSelector(state => state.devices.terminal);
  return useMemo(() => settings && getCardTerminal(services, {...settings, currency}), [services, settings, currency]);
}

export function useCardReader(): TillCardReader {
  const {storage} = useServices();
  const terminal = useCardTerminal();
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);
  const [standaloneTerminal] = useState(
    () =>
      new StandaloneTerminal(
        storage,
        question => new Promise(resolveAnswer => setOpenQuestion({question, resolveAnswer})),
      ),
  );
  // A question that is unmounted before its answer, as by the lock screen, leaves the attempt unknown.
  useEffect(() => () => openQuestion?.resolveAnswer({status: 'unknown'}), [openQuestion]);

  function submitAnswer(answer: StaffAnswer): void {
    openQuestion?.resolveAnswer(answer);
    setOpenQuestion(null);
  }

  return {
    reader: terminal ?? standaloneTerminal,
    isStandalone: terminal === null,
    askStaffForOutcome: attemptId => standaloneTerminal.resolveAttempt(attemptId),
    readerPrompt: openQuestion && <CardMachineSheet question={openQuestion.question} onAnswer={submitAnswer} />,
  };
}
