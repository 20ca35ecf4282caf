import {useState} from 'react';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/shell/Screen';
import {useShopSync} from '../../context/ShopSyncContext';
import {requestTitle} from '../../features/basket/basketThunks';
import {useClientId} from '../../hooks/useClientId';
import {useShop} from '../../hooks/useSession';
import {useAppDispatch} from '../../hooks/useStore';
import {useToast} from '../../hooks/useToast';
import type {RouteProps} from '../../navigation/types';
import {useCreateTitleMutation, useGetTitleQuery, useUpdateTitleMutation, type Title} from '../../services/api';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {ArchiveTitleButton} from './components/ArchiveTitleButton';
import {TitleForm} from './components/TitleForm';
import {convertTitleToInput, getNewTitleInput, type TitleFormOutput} from './titleForm';

export function AddTitleScreen({navigation, route}: RouteProps<'AddTitle'>) {
  const dispatch = useAppDispatch();
  const clientId = useClientId();
  const showToast = useToast();
  const {catalogue, saleQueue} = useShopSync();
  const [createTitle] = useCreateTitleMutation();

  async function saveTitle(values: TitleFormOutput) {
    const {id} = await createTitle({createTitleBody: {...values, clientId}}).unwrap();
    await catalogue.pullChanges();
    const title = catalogue.getSnapshot().index.findById(id);
    if (title && route.params?.addsToBasket) dispatch(requestTitle(title, saleQueue));
    showToast('Title added');
    navigation.goBack();
  }

  return (
    <Screen title="Add title" onBack={() => navigation.goBack()}>
      <TitleForm
        isNew
        defaultValues={getNewTitleInput(route.params?.code, route.params?.hasNoStock)}
        onSubmit={saveTitle}
      />
    </Screen>
  );
}

function EditTitleForm({title, onSaved}: {title: Title; onSaved: () => void}) {
  const {currency} = useShop();
  const showToast = useToast();
  const [original] = useState(title);
  const [updateTitle] = useUpdateTitleMutation();

  async function saveTitle({onHand: _openingStock, ...values}: TitleFormOutput) {
    await updateTitle({id: title.id, updateTitleBody: pickChangedFields(values, original)}).unwrap();
    showToast('Title saved');
    onSaved();
  }

  return <TitleForm isNew={false} defaultValues={convertTitleToInput(original, currency)} onSubmit={saveTitle} />;
}

export function EditTitleScreen({navigation, route}: RouteProps<'EditTitle'>) {
  const titleQuery = useGetTitleQuery({id: route.params.titleId});
  const goBack = () => navigation.goBack();
  return (
    <Screen
      title="Edit title"
      onBack={goBack}
      actions={titleQuery.currentData && <ArchiveTitleButton title={titleQuery.currentData} />}>
      <QueryView query={titleQuery}>{title => <EditTitleForm title={title} onSaved={goBack} />}</QueryView>
    </Screen>
  );
}
