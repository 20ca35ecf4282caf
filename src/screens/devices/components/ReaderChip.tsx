import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {Chip} from '../../../components/Chip';
import {useSections} from '../../../components/shell/sections';
import {terminalChanged} from '../../../features/devices/devicesSlice';
import {useCardTerminal} from '../../../hooks/useCardReader';
import {useLayout} from '../../../hooks/useLayout';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToast} from '../../../hooks/useToast';
import {useGetTerminalAssignmentQuery} from '../../../services/api';
import type {CardTerminal} from '../../../services/cardReader/CardReader';
import {useReaderAvailability} from '../useReaderAvailability';

/** Gives up the terminal when a manager has moved it to another till. */
function useTerminalAssignment(): void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const tillId = useAppSelector(state => state.preferences.tillId);
  const terminalId = useAppSelector(state => state.devices.terminal?.terminalId);
  const {currentData, isFetching} = useGetTerminalAssignmentQuery(terminalId ? {terminalId} : skipToken);
  const isMoved = !isFetching && (currentData?.tillId ?? tillId) !== tillId;

  useEffect(() => {
    if (!isMoved) return;
    dispatch(terminalChanged(null));
    showToast('The card reader has been moved to another till', 'warning');
  }, [isMoved, dispatch, showToast]);
}

function AvailabilityChip({terminal}: {terminal: CardTerminal}) {
  const {openSection} = useSections();
  const {availability} = useReaderAvailability(terminal);
  if (!availability) return null;
  return (
    <Chip
      icon={availability.isAvailable ? 'contactless-payment' : 'alert-circle-outline'}
      iconColor={availability.isAvailable ? 'success' : 'warning'}
      label={availability.isAvailable ? 'Reader ready' : 'Reader not ready'}
      onPress={() => openSection('Devices')}
    />
  );
}

/** For the Till's header, which stays mounted under every other screen. Only a wide header has room for the chip. */
export function ReaderChip() {
  const terminal = useCardTerminal();
  const {isWide} = useLayout();
  useTerminalAssignment();
  return terminal && isWide && <AvailabilityChip terminal={terminal} />;
}
