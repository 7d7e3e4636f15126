import { useState } from 'react';

import { type Corners, rotateCorners, shiftCorners } from '../../domain/corners';
import { getQuarterTurns } from '../editorGeometry';

interface CropSelection {
  quarterTurns: number;
  /** In coordinates of the rotated photo, clockwise from the top-left corner on the screen. */
  displayedCorners: Corners;
  /** The same corners in the unrotated photo. Their order records the rotation. */
  photoCorners: Corners;
  setDisplayedCorners: (corners: Corners) => void;
  rotateClockwise: () => void;
}

/** Follows `initialCorners`, which are in the unrotated photo, until the user changes anything. */
export function useCropSelection(initialCorners: Corners): CropSelection {
  const [editedCorners, setEditedCorners] = useState<Corners | null>(null);
  const [quarterTurns, setQuarterTurns] = useState(() => getQuarterTurns(initialCorners));
  const photoCorners = editedCorners ?? initialCorners;
  return {
    quarterTurns,
    displayedCorners: rotateCorners(photoCorners, quarterTurns),
    photoCorners,
    setDisplayedCorners: (corners) => setEditedCorners(rotateCorners(corners, -quarterTurns)),
    rotateClockwise: () => {
      setEditedCorners(shiftCorners(photoCorners, 1));
      setQuarterTurns((quarterTurns + 1) % 4);
    },
  };
}
