// The phone's screens in a browser, to look at. `?as=sara` signs in as that demo user.
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../App';
import { useDirection } from '../../src/i18n/useLanguage';
import { signInWithoutCode } from '../phone/emulators';
import { createPreviewServices } from './services';

const INPUTS_AS_ON_A_PHONE = `
  textarea { field-sizing: content }
  input { line-height: 1.9 !important }
  input, textarea { outline: none }
  div:has(+ input[role=switch]) { background: white !important }`;

const services = createPreviewServices();
const userId = new URLSearchParams(window.location.search).get('as');
const signedIn = userId ? signInWithoutCode(services, userId) : Promise.resolve();

function Preview(): ReactElement {
  use(signedIn);
  // react-native-web tells start from end by `dir`, where a phone goes by the `direction` style.
  const browserProps = { dir: useDirection() };
  return (
    <View {...browserProps} style={styles.phone}>
      <style>{INPUTS_AS_ON_A_PHONE}</style>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: 430,
    overflow: 'hidden',
    marginHorizontal: 'auto',
  },
});

registerRootComponent(Preview);
