import {ReactNativeZoomableView} from '@openspacelabs/react-native-zoomable-view';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';

import {usePageImageQuery} from '../../api/documents';
import type {Schemas} from '../../api/types';
import {PreviewPlaceholder} from '../../components';
import {colors, radii, spacing} from '../../constants/theme';

/** The page's width on screen at which body text is legible. */
const LEGIBLE_PAGE_WIDTH = 900;

interface PagePreviewProps {
  documentId: string;
  pageNumber: number;
  /** Marked and brought to the centre. */
  region?: Schemas['PageRegion'];
}

/** One page, as wide as its parent and zoomable. */
export function PagePreview({documentId, pageNumber, region}: PagePreviewProps): ReactElement {
  const {t} = useTranslation();
  const query = usePageImageQuery(documentId, pageNumber);
  const [viewport, setViewport] = useState({width: useWindowDimensions().width, height: 0});

  if (!query.data) {
    return <PreviewPlaceholder error={query.error} onRetry={query.refetch} />;
  }
  const {width} = viewport;
  const height = (width * query.data.height) / query.data.width;
  const marker = region && {
    left: region.left * width - spacing.xs,
    top: region.top * height - 2,
    width: (region.right - region.left) * width + 2 * spacing.xs,
    height: (region.bottom - region.top) * height + 4,
  };

  const zoom = marker ? Math.max(1, Math.min(LEGIBLE_PAGE_WIDTH / width, width / marker.width)) : 1;
  const centerX = marker ? marker.left + marker.width / 2 : 0;
  const centerY = marker ? marker.top + marker.height / 2 : 0;

  return (
    <View
      style={styles.viewport}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setViewport(layout)}>
      <ReactNativeZoomableView
        key={JSON.stringify([marker, viewport.height > 0])}
        minZoom={Math.min(1, viewport.height / height)}
        maxZoom={6}
        zoomStep={1.5}
        contentWidth={width}
        contentHeight={height}
        initialZoom={zoom}
        initialOffsetX={getCenteringOffset(centerX, width, width / zoom)}
        initialOffsetY={getCenteringOffset(centerY, height, viewport.height / zoom)}
        visualTouchFeedbackEnabled={false}>
        <View>
          <Image
            aria-label={t('files.page', {pageNumber})}
            source={{uri: `data:image/jpeg;base64,${query.data.jpeg}`}}
            style={{width, height}}
          />
          {marker && <View aria-label={t('invoices.readHere')} style={[styles.marker, marker]} />}
        </View>
      </ReactNativeZoomableView>
    </View>
  );
}

/** Returns the pan that centres position as far as the content's edges allow. */
function getCenteringOffset(position: number, contentSize: number, visibleSize: number): number {
  const limit = Math.max(0, (contentSize - visibleSize) / 2);
  return Math.max(-limit, Math.min(limit, contentSize / 2 - position));
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted},
  marker: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.field / 2,
  },
});
