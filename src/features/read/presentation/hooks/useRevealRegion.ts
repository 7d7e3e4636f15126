import { useEffect, useEffectEvent } from 'react';

import type { ImageZoom } from '@/components/zoom/useImageZoom';
import { getEnlargedWidth, toImagePoint } from '@/components/zoom/zoomGeometry';

import type { ReceiptEditor } from './useReceiptEditor';
import { getRegionCenter } from '../../domain/regions';

/** In points. The print of a receipt narrower than the minimum is too small to check. */
const MIN_LEGIBLE_WIDTH = 200;
const LEGIBLE_WIDTH = 280;

/** Centres the selected row's region at a legible size, which the keyboard then cannot reduce. */
export function useRevealRegion(imageZoom: ImageZoom, editor: ReceiptEditor): void {
  const { selectedField, editingField, fields } = editor;
  const region = selectedField && fields[selectedField].region;
  const hasTarget = region !== null || editingField !== null;

  const revealRegion = useEffectEvent(() => {
    const { frame, settledFrame, viewport, zoomTo } = imageZoom;
    const center = region
      ? getRegionCenter(region)
      : toImagePoint({ x: viewport.width / 2, y: viewport.height / 2 }, frame.get());
    const imageWidth =
      settledFrame.width >= MIN_LEGIBLE_WIDTH
        ? settledFrame.width
        : Math.min(LEGIBLE_WIDTH, getEnlargedWidth(viewport));
    zoomTo({ imageWidth, centerX: center.x, centerY: center.y });
  });

  useEffect(() => {
    if (hasTarget) revealRegion();
  }, [selectedField, editingField, hasTarget]);
}
