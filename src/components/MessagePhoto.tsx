// A photo that opens full screen.
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import type { Navigation } from '../navigation/routes';
import { ChatPhoto } from './ChatPhoto';

export function MessagePhoto(photoProps: ComponentProps<typeof ChatPhoto>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { path, localUri } = photoProps;
  const openViewer = (): void => navigation.navigate('PhotoViewer', { path });
  // The viewer shows the server's file, which a queued photo does not have yet.
  return <ChatPhoto {...photoProps} onPress={localUri ? undefined : openViewer} />;
}
