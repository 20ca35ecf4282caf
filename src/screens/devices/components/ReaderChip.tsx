import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';
import {Button} from '../../../components/Button';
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

const READY_STYLE = {
  label: 'Reader ready',
  icon: 'contactless-payment',
  iconColor: 'success',
  variant: 'secondary',
} as const;
const NOT_READY_STYLE = {
  label: 'Reader not ready',
  icon: 'credit-card-off-outline',
  iconColor: 'warning',
  variant: 'danger',
} as const;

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
  const {isWide} = useLayout();
  if (!availability) return null;
  const {icon, iconColor, label, variant} = availability.isAvailable ? READY_STYLE : NOT_READY_STYLE;
  const props = {icon, label, onPress: () => openSection('Devices')};
  return isWide ? <Chip {...props} iconColor={iconColor} /> : <Button {...props} variant={variant} isIconOnly />;
}

/** For the Till's header, which stays mounted under every other screen. Only a wide header has room for the label. */
export function ReaderChip() {
  const terminal = useCardTerminal();
  useTerminalAssignment();
  return terminal && <AvailabilityChip terminal={terminal} />;
}
