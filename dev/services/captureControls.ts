import { z } from 'zod';
import { create } from 'zustand';

import type { Point } from '@/common/geometry';

import { SAMPLE_NAMES } from '../samples/samples';

const controlsSchema = z.object({
  /** With `file`, the shutter asks for an image file. */
  scene: z.enum([...SAMPLE_NAMES, 'noReceipt', 'file']).default('stationery'),
  permission: z.enum(['undetermined', 'granted', 'denied', 'blocked']).default('granted'),
  permissionAnswer: z.enum(['granted', 'denied', 'blocked']).default('granted'),
  cameraFault: z.enum(['none', 'missing', 'captureFails', 'captureHangs']).default('none'),
  /** Applies to corner detection and flattening. */
  workletFault: z.enum(['none', 'fails', 'hangs']).default('none'),
});

export type CaptureControls = z.infer<typeof controlsSchema>;

declare global {
  interface Window {
    setCaptureControls: (controls: Partial<CaptureControls>) => void;
    /** The last point that the app asked the stand-in camera to focus at. */
    cameraFocusPoint?: Point;
  }
}

/** Starts from the URL, as in `/?scene=long&permission=denied`. */
export const useCaptureControls = create<CaptureControls>(() =>
  controlsSchema.parse(Object.fromEntries(new URLSearchParams(location.search))),
);

window.setCaptureControls = (controls) => useCaptureControls.setState(controls);
