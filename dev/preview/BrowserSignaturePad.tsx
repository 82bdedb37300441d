import type {PointerEvent, ReactElement} from 'react';

import type {SignaturePadProps} from '../../src/services/types';

const canvasStyle = {width: '100%', height: '100%', touchAction: 'none'};

export function BrowserSignaturePad({onChange}: SignaturePadProps): ReactElement {
  function drawSegment({
    currentTarget: canvas,
    nativeEvent,
    buttons,
  }: PointerEvent<HTMLCanvasElement>) {
    if (buttons === 1) {
      const context = canvas.getContext('2d')!;
      context.lineWidth = 4;
      context.lineTo(
        (nativeEvent.offsetX * canvas.width) / canvas.clientWidth,
        (nativeEvent.offsetY * canvas.height) / canvas.clientHeight,
      );
      context.stroke();
    }
  }

  function finishStroke({currentTarget: canvas}: PointerEvent<HTMLCanvasElement>) {
    canvas.getContext('2d')!.beginPath();
    onChange({uri: canvas.toDataURL(), name: 'signature.png', contentType: 'image/png'});
  }

  return (
    <canvas
      data-testid="signature-pad"
      width={720}
      height={400}
      style={canvasStyle}
      onPointerMove={drawSegment}
      onPointerUp={finishStroke}
    />
  );
}
