import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageViewport } from '@/components/zoom/ImageViewport';
import { useImageZoom } from '@/components/zoom/useImageZoom';
import { ZoomButton } from '@/components/zoom/ZoomButton';
import { getScrollableAxes } from '@/components/zoom/zoomGeometry';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
import { SPACING } from '@/infrastructure/theme/tokens';
import { useIsTablet } from '@/infrastructure/theme/useIsTablet';

import { DragBoxOutline } from './DragBoxOutline';
import { ReadHint } from './ReadHint';
import { RegionMarker } from './RegionMarker';
import { ScanLine } from './ScanLine';
import { FIELD_NAMES } from '../../domain/fields';
import { getRegionCenter } from '../../domain/regions';
import type { ReceiptEditor } from '../hooks/useReceiptEditor';
import { useRegionGesture } from '../hooks/useRegionGesture';
import { useRevealRegion } from '../hooks/useRevealRegion';

interface ReceiptCanvasProps {
  uri: string;
  editor: ReceiptEditor;
}

/** The zoomable receipt with its marked regions, on which a tap or box reads the selected row. */
export function ReceiptCanvas({ uri, editor }: ReceiptCanvasProps): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const imageZoom = useImageZoom();
  const { gesture, dragBox } = useRegionGesture(imageZoom, editor.readSelectedField);
  useRevealRegion(imageZoom, editor);

  const { frame, settledFrame, viewport } = imageZoom;
  const { fields, pendingRegions, selectedField } = editor;
  const selectedRegion = selectedField && fields[selectedField].region;
  return (
    <>
      <ImageViewport
        uri={uri}
        label={t('common.image.label')}
        imageZoom={imageZoom}
        gesture={gesture}
      >
        {FIELD_NAMES.map((field) => {
          const region = pendingRegions[field] ?? fields[field].region;
          return (
            region && (
              <RegionMarker
                key={field}
                region={region}
                label={t(pendingRegions[field] ? 'read.row.reading' : `common.fields.${field}`)}
                isHighlighted={field === selectedField || fields[field].isLowConfidence}
                // The date is usually printed close to the payee.
                labelSide={field === 'date' ? 'left' : 'right'}
                frame={frame}
              />
            )
          );
        })}
        <DragBoxOutline dragBox={dragBox} />
        {editor.isAutoReading && <ScanLine frame={frame} />}
      </ImageViewport>
      {(isTablet || editor.editingField === null) && (
        <View style={styles.toolbar}>
          <ReadHint
            editor={editor}
            requiresLongPress={getScrollableAxes(settledFrame, viewport).x}
          />
          <ZoomButton
            imageZoom={imageZoom}
            target={selectedRegion ? getRegionCenter(selectedRegion) : undefined}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingBottom: 2,
  },
});
