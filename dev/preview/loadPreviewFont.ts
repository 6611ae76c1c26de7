import { Asset } from 'expo-asset';

/**
 * Registers Inter, which is close to the phones' fonts, under the first name in react-native-web's
 * font stack that a page can define.
 */
export async function loadPreviewFont(): Promise<void> {
  const { uri } = Asset.fromModule(
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro assets have no types.
    require('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2'),
  );
  const fontFace = new FontFace('Segoe UI', `url(${uri})`, {
    weight: '100 900',
    sizeAdjust: '96%',
  } as FontFaceDescriptors);
  document.fonts.add(await fontFace.load());
}
