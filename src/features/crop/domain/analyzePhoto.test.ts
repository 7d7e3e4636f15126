import { findNonWorkletNames, isolatedWorkletRunner } from '@/testing/workletInspection';

import { analyzePhoto } from './analyzePhoto';
import {
  addGlare,
  applyDefocus,
  applyGain,
  applyMotionBlur,
  truncatePaper,
} from './testing/degradations';
import { renderScene } from './testing/renderScene';

const scene = renderScene();

describe('hint', () => {
  test('is null for a good photo', () => {
    expect(analyzePhoto(scene.image).hint).toBeNull();
  });

  test('is null for a small receipt on a dark mat', () => {
    expect(analyzePhoto(renderScene({ frameCoverage: 0.45 }).image).hint).toBeNull();
  });

  test('is null for a shadow across the paper', () => {
    expect(analyzePhoto(renderScene({ hasShadow: true }).image).hint).toBeNull();
  });

  test('is blur for a defocused photo', () => {
    expect(analyzePhoto(applyDefocus(scene.image, 9)).hint).toBe('blur');
  });

  test('is blur for camera shake', () => {
    expect(analyzePhoto(applyMotionBlur(scene.image, 19, Math.PI / 4)).hint).toBe('blur');
  });

  test('is glare for a reflection on the print', () => {
    expect(analyzePhoto(addGlare(scene, 0.5, 0.4, 0.06)).hint).toBe('glare');
  });

  test('is dark for an underexposed photo', () => {
    expect(analyzePhoto(applyGain(scene.image, 0.25)).hint).toBe('dark');
  });

  test('is dark when the photo is also blurred', () => {
    expect(analyzePhoto(applyGain(applyDefocus(scene.image, 9), 0.25)).hint).toBe('dark');
  });

  test('is edgeOutside when a side is outside the frame', () => {
    expect(analyzePhoto(truncatePaper(scene, 'bottom', 0.2)).hint).toBe('edgeOutside');
  });

  test('is edgeOutside when a corner is outside the frame', () => {
    const { image } = renderScene({ rotationDegrees: 35, frameCoverage: 1.12 });
    expect(analyzePhoto(image).hint).toBe('edgeOutside');
  });
});

test('accepts an image of one pixel', () => {
  const image = { data: new Uint8Array([200, 200, 200, 255]), width: 1, height: 1 };
  expect(analyzePhoto(image)).toEqual({ corners: null, hint: null });
});

describe('on a worklet runtime', () => {
  test('reaches only worklets', () => {
    expect(findNonWorkletNames(analyzePhoto)).toEqual([]);
  });

  test('gives the same result when rebuilt from its serialized code and closures', async () => {
    const { image } = renderScene({ background: 'woodGrain', curl: 0.08 });
    expect(await isolatedWorkletRunner.runWorklet(analyzePhoto, image)).toEqual(
      analyzePhoto(image),
    );
  });
});
