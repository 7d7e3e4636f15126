import type { Point, Size } from '@/common/geometry';
import { type Corners, FULL_FRAME_CORNERS, mapCorners } from '@/features/crop/domain/corners';
import type { FieldName, ReceiptValues } from '@/features/receipts/domain/receipt';

import {
  createLandscapePaper,
  createLongPaper,
  createStationeryPaper,
  createTaxiPaper,
  type Paper,
} from './papers';

interface Pose {
  /** The width of the paper as a fraction of the width of the photo. */
  width: number;
  tiltDegrees: number;
  rollDegrees: number;
}

interface SampleDefinition {
  createPaper: (date: string) => Paper;
  pose: Pose;
  photoSize?: Size;
  blurRadiusPx?: number;
}

/** A photo of a receipt as plain data, which `drawSample` turns into pixels. */
export interface Sample {
  photoSize: Size;
  paper: Paper;
  blurRadiusPx: number;
  /** The true corners of the paper, in 0–1 coordinates of the photo. */
  corners: Corners;
  values: ReceiptValues;
  /** The centre of each printed value, in 0–1 coordinates of the flattened paper. */
  textCenters: Record<FieldName, Point>;
}

export const DEFAULT_PHOTO_SIZE: Size = { width: 1200, height: 2000 };
/** The focal length of a 26 mm equivalent lens, as a fraction of the long side of the photo. */
const RELATIVE_FOCAL_LENGTH = 0.75;
const DEFAULT_POSE: Pose = { width: 0.64, tiltDegrees: 8, rollDegrees: 2 };

const DEFINITIONS = {
  stationery: { createPaper: createStationeryPaper, pose: DEFAULT_POSE },
  blurred: { createPaper: createStationeryPaper, pose: DEFAULT_POSE, blurRadiusPx: 6 },
  long: {
    createPaper: createLongPaper,
    pose: { width: 0.32, tiltDegrees: 4, rollDegrees: -2 },
    photoSize: { width: 1800, height: 3000 },
  },
  landscape: {
    createPaper: createLandscapePaper,
    pose: { width: 0.74, tiltDegrees: 14, rollDegrees: -3 },
  },
  taxi: {
    createPaper: createTaxiPaper,
    pose: { width: 0.58, tiltDegrees: 18, rollDegrees: -6 },
  },
} satisfies Record<string, SampleDefinition>;

export type SampleName = keyof typeof DEFINITIONS;
export const SAMPLE_NAMES = Object.keys(DEFINITIONS) as SampleName[];

/** Projects the paper through a pinhole camera, so that its aspect ratio can be recovered. */
function projectCorners(paper: Size, pose: Pose, photoSize: Size): Corners {
  const focalLengthPx = RELATIVE_FOCAL_LENGTH * Math.max(photoSize.width, photoSize.height);
  const scale = (pose.width * photoSize.width) / paper.width;
  const tilt = (pose.tiltDegrees * Math.PI) / 180;
  const roll = (pose.rollDegrees * Math.PI) / 180;
  return mapCorners(FULL_FRAME_CORNERS, (corner) => {
    const paperX = (corner.x - 0.5) * paper.width * scale;
    const paperY = (corner.y - 0.5) * paper.height * scale;
    const x = paperX * Math.cos(roll) - paperY * Math.sin(roll);
    const y = paperX * Math.sin(roll) + paperY * Math.cos(roll);
    const magnification = focalLengthPx / (focalLengthPx - y * Math.sin(tilt));
    return {
      x: 0.5 + (x * magnification) / photoSize.width,
      y: 0.5 + (y * Math.cos(tilt) * magnification) / photoSize.height,
    };
  });
}

function getTextCenter(paper: Paper, field: FieldName): Point {
  const [{ text, x, y, align, fontSize }] = paper.texts.filter((item) => item.field === field);
  const halfWidthCount = text.match(/[ -~¥]/g)?.length ?? 0;
  const textWidth = (text.length - halfWidthCount / 2) * fontSize;
  const offset = { left: 0.5, center: 0, right: -0.5 }[align] * textWidth;
  return { x: (x + offset) / paper.width, y: y / paper.height };
}

/** `receiptDate` is the printed date as `YYYY-MM-DD`. */
export function createSample(name: SampleName, receiptDate: string, size?: Size): Sample {
  const definition: SampleDefinition = DEFINITIONS[name];
  const photoSize = size ?? definition.photoSize ?? DEFAULT_PHOTO_SIZE;
  const paper = definition.createPaper(receiptDate);
  return {
    photoSize,
    paper,
    blurRadiusPx: definition.blurRadiusPx ?? 0,
    corners: projectCorners(paper, definition.pose, photoSize),
    values: { amountYen: paper.amountYen, receiptDate, payee: paper.payee },
    textCenters: {
      amount: getTextCenter(paper, 'amount'),
      date: getTextCenter(paper, 'date'),
      payee: getTextCenter(paper, 'payee'),
    },
  };
}
