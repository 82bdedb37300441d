import {type ReactElement, useRef} from 'react';
import SignatureCanvas, {type SignatureViewRef} from 'react-native-signature-canvas';

import {colors} from '../../constants/theme';
import type {SignaturePadProps} from '../types';
import {writeTemporaryFile} from './temporaryFiles';

const canvasOnlyStyle = `
  .m-signature-pad {box-shadow: none; border: none; height: 100%}
  .m-signature-pad--body {border: none}
  .m-signature-pad--footer {display: none}
  body, html {height: 100%}`;

export function NativeSignaturePad({onChange}: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);

  async function saveSignature(dataUrl: string) {
    const name = 'signature.png';
    const uri = await writeTemporaryFile(name, dataUrl.split(',')[1]);
    onChange({uri, name, contentType: 'image/png'});
  }

  return (
    <SignatureCanvas
      ref={canvas}
      imageType="image/png"
      penColor={colors.text}
      backgroundColor={colors.surface}
      webStyle={canvasOnlyStyle}
      onEnd={() => canvas.current?.readSignature()}
      onOK={saveSignature}
    />
  );
}
