import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImageViewport } from '@/components/zoom/ImageViewport';
import { useImageZoom } from '@/components/zoom/useImageZoom';
import { ZoomButton } from '@/components/zoom/ZoomButton';
import { getScrollableAxes } from '@/components/zoom/zoomGeometry';
import { useTranslation } from '@/infrastructure/localization/LocalizationProvider';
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
      <View style={styles.image}>
        <ImageViewport
          uri={uri}
          label={t('read.image.label')}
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
                  frame={frame}
                />
              )
            );
          })}
          <DragBoxOutline dragBox={dragBox} />
          {editor.isAutoReading && <ScanLine frame={frame} />}
        </ImageViewport>
        <ZoomButton
          imageZoom={imageZoom}
          target={selectedRegion ? getRegionCenter(selectedRegion) : undefined}
        />
      </View>
      {(isTablet || editor.editingField === null) && (
        <ReadHint editor={editor} requiresLongPress={getScrollableAxes(settledFrame, viewport).x} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ image: { flex: 1, overflow: 'hidden' } });
