import {useState} from 'react';
import {View} from 'react-native';
import {MAX_COVER_MEGABYTES} from '#domain/covers';
import {Banner} from '../../../components/Banner';
import {BookCover} from '../../../components/BookCover';
import {Button} from '../../../components/Button';
import {CameraFrame} from '../../../components/scanner/CameraFrame';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useOfflineReason} from '../../../hooks/useOfflineReason';
import {useToast} from '../../../hooks/useToast';
import type {PhotoCapture} from '../../../platform/Camera';
import type {PickedFile} from '../../../platform/Files';
import {useDeleteCoverMutation, useUploadCoverMutation, type Title} from '../../../services/api';
import {createFileBody, exceedsFileSize} from '../../../services/api/fileUpload';

const INLINE_ERROR_OPTIONS = {errorDisplay: 'inline'} as const;

interface PhotoSheetProps {
  onCapture: (photo: PickedFile) => Promise<void>;
  onClose: () => void;
}

function PhotoSheet({onCapture, onClose}: PhotoSheetProps) {
  const {camera} = useServices();
  const [capture, setCapture] = useState<PhotoCapture | null>(null);
  const {runAction, isRunning, errorMessage} = useAsyncAction(async () => {
    if (capture) await onCapture(await capture.takePhoto());
  }, INLINE_ERROR_OPTIONS);
  return (
    <Sheet
      hasList
      title="Photograph the cover"
      subtitle="Fill the picture with the front of the book."
      onClose={onClose}
      footer={
        <Button
          icon="camera-outline"
          label="Take photo"
          isDisabled={!capture}
          isLoading={isRunning}
          onPress={runAction}
        />
      }>
      <CameraFrame purpose="to photograph covers" alternative="You can still choose a file.">
        <camera.PhotoView ref={setCapture} />
      </CameraFrame>
      <Banner message={errorMessage} />
    </Sheet>
  );
}

export function CoverSheet({title, onClose}: {title: Title; onClose: () => void}) {
  const {files} = useServices();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [uploadCover] = useUploadCoverMutation();
  const [deleteCover] = useDeleteCoverMutation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);

  async function saveCover(file: PickedFile) {
    await uploadCover({id: title.id, body: createFileBody(file)}).unwrap();
    showToast('Cover saved');
    onClose();
  }

  const chooseAction = useAsyncAction(async () => {
    const file = await files.pickFile('image');
    const exceedsLimit = file !== null && exceedsFileSize(file, MAX_COVER_MEGABYTES);
    setIsTooLarge(exceedsLimit);
    if (file && !exceedsLimit) await saveCover(file);
  }, INLINE_ERROR_OPTIONS);

  const removeAction = useAsyncAction(async () => {
    await deleteCover({id: title.id}).unwrap();
    showToast('Picture removed');
    onClose();
  }, INLINE_ERROR_OPTIONS);

  return (
    <Sheet title="Cover" subtitle={title.title} onClose={onClose}>
      <View className="items-center gap-3">
        <BookCover book={title} width={150} />
        <Text variant="footnote" color="textSecondary" className="text-center">
          Shown on the till and the website. JPEG, PNG or WebP, up to {MAX_COVER_MEGABYTES} MB.
        </Text>
      </View>
      <Banner
        message={
          isTooLarge
            ? `That picture is over ${MAX_COVER_MEGABYTES} MB. Choose a smaller one.`
            : (chooseAction.errorMessage ?? removeAction.errorMessage)
        }
      />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          icon="camera-outline"
          label="Take a photo"
          disabledReason={offlineReason}
          onPress={() => setIsCameraOpen(true)}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon="image-outline"
          label="Choose a file"
          isLoading={chooseAction.isRunning}
          disabledReason={offlineReason}
          onPress={chooseAction.runAction}
        />
      </View>
      {title.coverId && (
        <Button
          variant="ghost"
          label="Remove picture"
          isLoading={removeAction.isRunning}
          isDisabled={Boolean(offlineReason)}
          onPress={removeAction.runAction}
        />
      )}
      {isCameraOpen && <PhotoSheet onCapture={saveCover} onClose={() => setIsCameraOpen(false)} />}
    </Sheet>
  );
}
