// Crops a picked photo and queues it. The iOS picker's own crop is square, and a car is not.
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { CropArea } from '../components/CropArea';
import { Pill } from '../components/Pill';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { useQueue } from '../hooks/useQueue';
import type { ScreenProps } from '../navigation/routes';
import { cropToShape, WHOLE_PICTURE } from '../photos/crop';
import { preparePhoto } from '../photos/preparePhoto';
import { reportProblem } from '../reportProblem';
import { useServices } from '../services';
import { showToast } from '../stores/toastStore';
import { space } from '../theme/metrics';

export function CropPhotoScreen({ route, navigation }: ScreenProps<'CropPhoto'>): ReactElement {
  const { conversationId, language, seenArrivals, picture } = route.params;
  const { t } = useTranslation();
  const { photos } = useServices();
  const queue = useQueue(conversationId, seenArrivals);
  const [crop, setCrop] = useState(WHOLE_PICTURE);
  const [shapeName, setShapeName] = useState<string | null>('whole');

  const shapes = [
    { name: 'whole', width: picture.width, height: picture.height },
    { name: 'wide', width: 16, height: 9 },
    { name: 'square', width: 1, height: 1 },
  ] as const;

  const send = useMutation({
    async mutationFn() {
      const bitmap = await photos.decode(picture.uri);
      const uri = await preparePhoto(bitmap, crop).finally(bitmap.release);
      // Going back while the photo is prepared calls it off.
      return navigation.isFocused() && queue({ kind: 'photo', uri }, language);
    },
    onError(error) {
      reportProblem('preparing a photo', error);
      showToast(t('photo.failed.library'));
    },
  });

  function submit(): void {
    send.mutate(undefined, { onSuccess: (isQueued) => isQueued && navigation.goBack() });
  }

  return (
    <Screen>
      <TopBar title={t('photo.crop')} />
      <CropArea
        picture={picture}
        crop={crop}
        onChange={setCrop}
        onReshape={() => setShapeName(null)}
      />
      <View style={styles.controls}>
        <View style={styles.shapes}>
          {shapes.map((shape) => (
            <Pill
              key={shape.name}
              label={t(`photo.shape.${shape.name}`)}
              selected={shape.name === shapeName}
              onPress={() => {
                setShapeName(shape.name);
                setCrop(cropToShape(picture, shape));
              }}
            />
          ))}
        </View>
        <Button label={t('photo.send')} busy={send.isPending || send.data} onPress={submit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  shapes: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
