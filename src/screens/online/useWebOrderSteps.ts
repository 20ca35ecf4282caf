import {useState} from 'react';
import {isActionAllowed, type WebOrderAction} from '#domain/web-orders';
import type {IconName} from '../../components/Icon';
import {useSections} from '../../components/shell/sections';
import {addReservation} from '../../features/basket/basketThunks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppDispatch} from '../../hooks/useStore';
import {useToast} from '../../hooks/useToast';
import {api, type WebOrder} from '../../services/api';

const STEP_REQUESTS = {
  markPicked: {endpoint: api.endpoints.markWebOrderPicked, result: 'picked'},
  markReady: {endpoint: api.endpoints.markWebOrderReady, result: 'ready'},
  markCollected: {endpoint: api.endpoints.markWebOrderCollected, result: 'collected'},
};

type RequestAction = keyof typeof STEP_REQUESTS;

interface WebOrderStep {
  action: WebOrderAction;
  label: string;
  icon: IconName;
  onPress: () => unknown;
}

/** Returns the steps that staff can take now, the usual one first. */
export function useWebOrderSteps(order: WebOrder, openShipSheet: () => void) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {openSection} = useSections();
  const [lastAction, setLastAction] = useState<RequestAction>();
  const {runAction, isRunning} = useAsyncAction(async (action: RequestAction) => {
    const {endpoint, result} = STEP_REQUESTS[action];
    setLastAction(action);
    const updatedOrder = await dispatch(endpoint.initiate({id: order.id})).unwrap();
    // Shows the next step at once, so that the finished step is not offered again while the order reloads.
    dispatch(api.util.updateQueryData('getWebOrder', {id: order.id}, () => updatedOrder));
    showToast(`Order ${order.number} is ${result}`);
  });

  function addToBasket() {
    const lines = order.lines.map(({titleId, title, qty, unitPrice, taxRatePct}) => ({
      titleId,
      title,
      qty,
      unitPrice,
      taxRatePct,
    }));
    if (dispatch(addReservation({kind: 'webOrder', id: order.id}, lines))) openSection('Till');
  }

  const allSteps: WebOrderStep[] = [
    {action: 'markPicked', label: 'Mark picked', icon: 'bookshelf', onPress: () => runAction('markPicked')},
    {action: 'markReady', label: 'Mark ready', icon: 'package-variant-closed', onPress: () => runAction('markReady')},
    {action: 'markShipped', label: 'Mark shipped', icon: 'truck-fast-outline', onPress: openShipSheet},
    {action: 'markCollected', label: 'Mark collected', icon: 'check', onPress: () => runAction('markCollected')},
    {action: 'payAtTill', label: 'Take payment', icon: 'cash-register', onPress: addToBasket},
  ];
  return {
    steps: allSteps.filter(step => isActionAllowed(order, step.action)),
    runningAction: isRunning ? lastAction : undefined,
  };
}
