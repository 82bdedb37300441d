import {getDocument, GlobalWorkerOptions} from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';

import type {PdfViewProps} from '../../src/services/types';

GlobalWorkerOptions.workerSrc = workerUrl;

const MAX_PAGE_COUNT = 20;
const containerStyle = {position: 'absolute', inset: 0, overflow: 'auto'} as const;

export function BrowserPdfView({uri, onError}: PdfViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    renderPages(uri).then(
      canvases => container.current?.replaceChildren(...canvases),
      () => reportError(),
    );
  }, [uri]);

  return <div ref={container} style={containerStyle} />;
}

async function renderPages(url: string): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocument({url}).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, MAX_PAGE_COUNT); pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({scale: 2});
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    canvas.style.width = '100%';
    await page.render({canvas, viewport}).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}
