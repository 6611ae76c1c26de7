import './preview.css';

import { Suspense, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { App } from '../../src/App';
import { HandsFreePanel } from '../controls/HandsFreePanel';

import { loadPreviewFont } from './loadPreviewFont';
import { startPreview } from './startPreview';

const DESKTOP_MINIMUM_WIDTH = 900;

const sessionPromise = loadPreviewFont().then(startPreview);
// Browser flows wait for `previewReady`, then reach the fakes through `previewSession`.
Object.assign(window, {
  previewReady: sessionPromise.then(
    (previewSession) => void Object.assign(window, { previewSession }),
  ),
});

export function Preview() {
  return (
    <Suspense>
      <PreviewLayout />
    </Suspense>
  );
}

/** Fills a phone or tablet viewport, and centers the app at phone size on a desktop. */
function PreviewLayout() {
  const { services, runtime } = use(sessionPromise);
  const isDesktop = useWindowDimensions().width >= DESKTOP_MINIMUM_WIDTH;
  return (
    <View style={[styles.page, isDesktop && styles.desktopPage]}>
      <View role="main" style={isDesktop ? styles.phoneFrame : styles.page}>
        <App services={services} />
      </View>
      {isDesktop && runtime && <HandsFreePanel runtime={runtime} services={services} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  desktopPage: {
    padding: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    backgroundColor: '#8A8A90',
  },
  phoneFrame: { width: 390, height: 844, maxHeight: '100%', borderRadius: 32, overflow: 'hidden' },
});
