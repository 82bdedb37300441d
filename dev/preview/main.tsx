import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm?url';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {createRoot} from 'react-dom/client';

import boldFontUrl from '../../assets/fonts/Roboto-Bold.ttf?url';
import mediumFontUrl from '../../assets/fonts/Roboto-Medium.ttf?url';
import regularFontUrl from '../../assets/fonts/Roboto-Regular.ttf?url';
import {App} from '../../src/App';
import {fonts} from '../../src/constants/theme';
import {createBrowserServices} from './services';

const fontUrls = {
  MaterialDesignIcons: iconFontUrl,
  [fonts.regular]: regularFontUrl,
  [fonts.medium]: mediumFontUrl,
  [fonts.bold]: boldFontUrl,
};

async function startPreview(): Promise<void> {
  setWasmUrl(lottieWasmUrl);
  for (const [family, url] of Object.entries(fontUrls)) {
    document.fonts.add(await new FontFace(family, `url(${url})`).load());
  }
  const services = await createBrowserServices();
  createRoot(document.getElementById('root')!).render(<App services={services} />);
}

startPreview();
